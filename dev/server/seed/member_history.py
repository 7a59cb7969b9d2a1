"""Notes and past account actions of the named members."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.accounts import SeedAccounts
from dev.server.seed.identifiers import create_seed_id
from dev.server.seed.members import NAMED_MEMBERS
from frontrack.account_actions.models import AccountAction, AccountActionFailure, AccountActionType
from frontrack.core.clock import get_now
from frontrack.notes.models import MemberNote, NoteCategory

MEMBER_IDS: dict[str, UUID] = {
    first_name.split()[0]: create_seed_id("member", club_name, index)
    for club_name, people in NAMED_MEMBERS.items()
    for index, (first_name, *_) in enumerate(people)
}

# (member's first name, author's login, age in hours, category, body)
NOTES = (
    (
        "José",
        "manager",
        1.2,
        "billing",
        "Card expired in December. He will bring the new one on Thursday.",
    ),
    ("José", "staff", 219, "service", "Asked about moving his training slot to mornings."),
    ("José", "multi-club-staff", 1130, "general", "Prefers Spanish for anything in writing."),
    ("José", "staff", 2306, "incident", "Left a phone in locker 41. Returned the same evening."),
    ("Joanna", "staff", 3.4, "general", "Training for a half marathon. Wants a run club."),
    ("Joel", "manager", 505, "general", "Would come back if we open a club in Portland."),
    ("Elena", "manager", 290, "service", "Doctor’s letter is on file. Back in six weeks."),
    ("Marcus", "staff", 51, "incident", "Slipped by the showers. Not hurt; mat put down."),
    (
        "Amir",
        "multi-club-staff",
        98,
        "billing",
        "Disputes the no-show fee. Says that he cancelled by phone.",
    ),
    (
        "Maximiliana",
        "manager",
        30,
        "billing",
        "Employer pays each quarter, and the last invoice went to their old office. "
        "Sent it again to accounts payable. Let her in while we wait.",
    ),
    ("Søren", "multi-club-staff", 20, "billing", "Last payment declined. Left a voicemail."),
    ("Maya", "operator", 170, "general", "Referred two colleagues. Offer a guest pass."),
)

# (member's first name, staff login, age in hours, type, reason, amount in cents, failure)
ACTIONS = (
    ("José", "staff", 340, "resend_agreement", "Needed a copy for his insurer", None, None),
    ("José", "manager", 1490, "waive_fee", "Charged twice for a towel service", 1000, None),
    ("José", "manager", 3100, "unfreeze", "Back from his work trip", None, None),
    ("José", "manager", 4050, "freeze", "Working abroad for six weeks", None, None),
    ("Joel", "manager", 506, "cancel", "Moved to Portland", None, None),
    ("Elena", "manager", 291, "freeze", "Recovering from knee surgery", None, None),
    (
        "Elena",
        "staff",
        700,
        "resend_agreement",
        "Asked about the freeze terms",
        None,
        AccountActionFailure.NO_AGREEMENT_PDF,
    ),
    ("Jordan", "operator", 410, "freeze", "Away for the semester", None, None),
    ("Mei", "operator", 980, "cancel", "Joined her employer’s gym", None, None),
)


async def seed_member_history(session: AsyncSession, accounts: SeedAccounts) -> None:
    now = get_now()
    rows: list[MemberNote | AccountAction] = [
        MemberNote(
            id=create_seed_id("note", index),
            member_id=MEMBER_IDS[first_name],
            author_id=accounts.users[login].id,
            created_at=now - timedelta(hours=age_hours),
            category=NoteCategory(category),
            body=body,
        )
        for index, (first_name, login, age_hours, category, body) in enumerate(NOTES)
    ]
    for index, template in enumerate(ACTIONS):
        first_name, login, age_hours, action_type, reason, amount_cents, failure = template
        action = AccountAction(
            id=create_seed_id("account-action", index),
            member_id=MEMBER_IDS[first_name],
            staff_id=accounts.users[login].id,
            created_at=now - timedelta(hours=age_hours),
            type=AccountActionType(action_type),
            reason=reason,
            amount_cents=amount_cents,
        )
        action.finish(failure)
        rows.append(action)

    existing_ids = set(await session.scalars(select(MemberNote.id).union(select(AccountAction.id))))
    session.add_all(row for row in rows if row.id not in existing_ids)
