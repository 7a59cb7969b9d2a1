from enum import StrEnum


class Role(StrEnum):
    STAFF = "staff"
    MANAGER = "manager"
    OPERATOR = "operator"


class Permission(StrEnum):
    SCHEDULE_VIEW = "schedule.view"
    TOURS_VIEW = "tours.view"
    TOURS_MANAGE = "tours.manage"
    MEMBERS_VIEW = "members.view"
    NOTES_WRITE = "notes.write"
    BOOKINGS_VIEW = "bookings.view"
    ATTENDANCE_WRITE = "attendance.write"
    ACCESS_VIEW = "access.view"
    DOORS_UNLOCK = "doors.unlock"
    DOORS_MODE = "doors.mode"
    ACCOUNT_RESEND_AGREEMENT = "account.resend_agreement"
    ACCOUNT_FREEZE = "account.freeze"
    ACCOUNT_CANCEL = "account.cancel"
    ACCOUNT_WAIVE = "account.waive"


STAFF_PRESET = (
    Permission.SCHEDULE_VIEW,
    Permission.TOURS_VIEW,
    Permission.TOURS_MANAGE,
    Permission.MEMBERS_VIEW,
    Permission.NOTES_WRITE,
    Permission.BOOKINGS_VIEW,
    Permission.ATTENDANCE_WRITE,
    Permission.ACCESS_VIEW,
    Permission.DOORS_UNLOCK,
    Permission.ACCOUNT_RESEND_AGREEMENT,
)
MANAGER_PRESET = (
    *STAFF_PRESET,
    Permission.DOORS_MODE,
    Permission.ACCOUNT_FREEZE,
    Permission.ACCOUNT_CANCEL,
    Permission.ACCOUNT_WAIVE,
)
ROLE_PRESETS: dict[Role, tuple[Permission, ...]] = {
    Role.STAFF: STAFF_PRESET,
    Role.MANAGER: MANAGER_PRESET,
    Role.OPERATOR: MANAGER_PRESET,
}
