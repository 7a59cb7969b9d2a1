from frontrack.staff.permissions import Permission

PERMISSION_GROUPS = {
    "Schedule and bookings": {
        Permission.SCHEDULE_VIEW: "See the schedule",
        Permission.BOOKINGS_VIEW: "See bookings",
        Permission.ATTENDANCE_WRITE: "Check people in",
    },
    "Tours": {
        Permission.TOURS_VIEW: "See tours",
        Permission.TOURS_MANAGE: "Book and run tours",
    },
    "Doors": {
        Permission.ACCESS_VIEW: "See door activity",
        Permission.DOORS_UNLOCK: "Use Quick Unlock",
        Permission.DOORS_MODE: "Change door modes",
    },
    "Members": {
        Permission.MEMBERS_VIEW: "Look up members",
        Permission.NOTES_WRITE: "Write member notes",
        Permission.ACCOUNT_RESEND_AGREEMENT: "Resend agreements",
        Permission.ACCOUNT_FREEZE: "Freeze and unfreeze",
        Permission.ACCOUNT_CANCEL: "Cancel memberships",
        Permission.ACCOUNT_WAIVE: "Waive fees",
    },
}

PERMISSION_TITLES: dict[str, str] = {
    permission: title for group in PERMISSION_GROUPS.values() for permission, title in group.items()
}


def get_permission_title(permission: str) -> str:
    """Return `permission` itself if it no longer exists, as in an old audit entry."""
    return PERMISSION_TITLES.get(permission, permission)
