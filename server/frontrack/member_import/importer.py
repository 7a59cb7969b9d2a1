"""The import itself, which the background job and the command line both run."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from itertools import islice
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.notifications import Topic, publish_club_change
from frontrack.member_import import storage
from frontrack.member_import.changes import ChangeSet, MemberMatcher
from frontrack.member_import.limits import MAX_NEW_PLAN_COUNT, FileRefusedError
from frontrack.member_import.report import ImportOptions, ImportReport
from frontrack.member_import.rows import RowParser
from frontrack.member_import.table import Table

BATCH_ROW_COUNT = 5000


async def ignore_progress(_fraction: float) -> None:
    pass


@dataclass(frozen=True)
class MemberImporter:
    """Writes in the transaction of `session`. Parsing runs in threads, off the event loop."""

    session: AsyncSession
    club_id: UUID
    options: ImportOptions
    dry_run: bool
    # Receives the completed fraction of the work, from 0 to 1.
    report_progress: Callable[[float], Awaitable[None]] = ignore_progress

    @property
    def reading_fraction(self) -> float:
        return 0.8 if self.dry_run else 0.3

    async def import_table(self, table: Table) -> ImportReport:
        """Write nothing unless the returned report is importable. May raise FileRefusedError."""
        parser = await self.parse_table(table)
        report = parser.report
        if not self.dry_run:
            await storage.lock_imports(self.session)
        plan_ids = await storage.load_plan_ids(self.session)
        matcher = MemberMatcher(
            parser, await storage.load_members(self.session, self.club_id), plan_ids
        )
        change_set = await asyncio.to_thread(matcher.compute_changes)
        if len(report.new_plan_names) > MAX_NEW_PLAN_COUNT:
            raise FileRefusedError(
                f"This file has more than {MAX_NEW_PLAN_COUNT} new plans. Check the plan column."
            )
        report.errors.sort()
        if report.is_importable and not self.dry_run:
            plan_ids |= await storage.create_plans(self.session, report.new_plan_names)
            await self.write_changes(change_set, plan_ids)
        return report

    async def parse_table(self, table: Table) -> RowParser:
        parser = RowParser(table.columns, self.options, ImportReport())
        read_count = 0
        while batch := await asyncio.to_thread(lambda: list(islice(table.rows, BATCH_ROW_COUNT))):
            await asyncio.to_thread(parser.add_rows, batch)
            read_count += len(batch)
            read_fraction = read_count / max(table.estimated_row_count, read_count)
            await self.report_progress(read_fraction * self.reading_fraction)
        await asyncio.to_thread(parser.parse_rows)
        return parser

    async def write_changes(self, change_set: ChangeSet, plan_ids: storage.PlanIds) -> None:
        new_members = change_set.new_members
        changed_members = list(change_set.changed_members.items())
        fraction_per_row = (1 - self.reading_fraction) / max(
            len(new_members) + len(changed_members), 1
        )
        for start in range(0, len(new_members), BATCH_ROW_COUNT):
            await self.report_progress(self.reading_fraction + start * fraction_per_row)
            new_batch = new_members[start : start + BATCH_ROW_COUNT]
            await storage.insert_members(self.session, self.club_id, new_batch, plan_ids)
        # Updates come last, because their row locks make staff wait until the commit.
        for start in range(0, len(changed_members), BATCH_ROW_COUNT):
            await self.report_progress(1 - (len(changed_members) - start) * fraction_per_row)
            changed_batch = changed_members[start : start + BATCH_ROW_COUNT]
            await storage.update_members(self.session, changed_batch, plan_ids)
        await publish_club_change(self.session, Topic.MEMBERS, self.club_id)
