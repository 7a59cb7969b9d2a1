"""Imports every model, so that `metadata` describes the whole schema."""

import frontrack.account_actions.models
import frontrack.audit.models
import frontrack.auth.models
import frontrack.bookings.models
import frontrack.clubs.models
import frontrack.core.idempotency
import frontrack.doors.models
import frontrack.mail.models
import frontrack.member_import.models
import frontrack.members.models
import frontrack.notes.models
import frontrack.schedule.models
import frontrack.staff.models
import frontrack.staff_administration.models
import frontrack.tours.models  # noqa: F401
from frontrack.core.database import Base

metadata = Base.metadata
