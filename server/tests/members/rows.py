from frontrack.members.models import Plan
from frontrack.notes.models import MemberNote, NoteCategory

PDF_CONTENT = b"%PDF-1.4 agreement"


async def create_note(factory, member, author, **values):
    defaults = {"category": NoteCategory.GENERAL, "body": "Asked about lockers"}
    return await factory.add(
        MemberNote(member_id=member.id, author_id=author.id, **defaults | values)
    )


async def create_plan(factory, **values):
    defaults = {
        "name": "All Access",
        "agreement_filename": "Terms.pdf",
        "agreement_pdf": PDF_CONTENT,
    }
    return await factory.add(Plan(**defaults | values))


async def post_action(client, member, action_type, **fields):
    body = {"type": action_type, "reason": "Asked at the desk"} | fields
    return await client.post(f"/members/{member.id}/actions", json=body)


async def get_profile(client, member):
    return (await client.get(f"/members/{member.id}")).json()
