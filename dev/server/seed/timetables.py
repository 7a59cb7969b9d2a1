"""The weekly classes, appointments and bookings of the two busy clubs."""

from datetime import time
from typing import NamedTuple

from frontrack.bookings.models import BookingCategory

EVERY_DAY = (0, 1, 2, 3, 4, 5, 6)
WEEKDAYS = (0, 1, 2, 3, 4)
WEEKEND = (5, 6)
SERVICE, FACILITY = BookingCategory.SERVICE, BookingCategory.FACILITY


class ItemTemplate(NamedTuple):
    """A capacity of 1 makes it an appointment."""

    start_time: time
    minutes: int
    title: str
    trainer_name: str
    room: str
    capacity: int
    weekdays: tuple[int, ...] = EVERY_DAY
    is_featured: bool = False


class BookingTemplate(NamedTuple):
    start_time: time
    minutes: int
    category: BookingCategory
    resource_name: str
    is_featured: bool = False


# A featured class is full and holds the named members and a visitor.
ITEM_TEMPLATES = {
    "Riverside": (
        ItemTemplate(time(5, 45), 45, "Early Bootcamp", "Rosa Quinn", "Studio A", 12, WEEKDAYS),
        ItemTemplate(time(7), 45, "Sunrise Spin", "Kim Novak", "Cycle studio", 20),
        ItemTemplate(time(9), 60, "Power Yoga", "Anika Rao", "Studio B", 16),
        ItemTemplate(
            time(10, 30), 50, "Strength Foundations", "Theo Brandt",
            "Main floor", 12, is_featured=True,
        ),
        ItemTemplate(time(11, 30), 30, "Fitness assessment", "Kim Novak", "Consult room", 1),
        ItemTemplate(time(12, 15), 40, "Lunch HIIT", "Rosa Quinn", "Studio A", 14, WEEKDAYS),
        ItemTemplate(time(13), 45, "Family Swim Skills", "Rosa Quinn", "Pool", 10, WEEKEND),
        ItemTemplate(time(15), 45, "Nutrition consultation", "Anika Rao", "Consult room", 1),
        ItemTemplate(time(17, 30), 60, "Boxing Basics", "Theo Brandt", "Studio A", 16),
        ItemTemplate(time(19), 45, "Mobility", "Anika Rao", "Studio B", 12),
        ItemTemplate(
            time(20, 30), 45, "Candlelight Stretch", "Anika Rao",
            "Studio B", 8, (1, 3, 6),
        ),
    ),
    "Northgate": (
        ItemTemplate(time(6, 15), 45, "Summit Ride", "Cole Mercer", "Ride room", 16),
        ItemTemplate(
            time(8, 30), 55, "Reformer Pilates", "Nina Sato",
            "Loft", 10, is_featured=True,
        ),
        ItemTemplate(time(10), 45, "Aqua Fit", "Beth Lowry", "Lap pool", 14, WEEKDAYS),
        ItemTemplate(time(11), 75, "Trail Prep", "Cole Mercer", "Turf", 12, WEEKEND),
        ItemTemplate(time(12, 30), 45, "Kettlebell Circuit", "Cole Mercer", "Turf", 12),
        ItemTemplate(time(14), 30, "Body composition scan", "Beth Lowry", "Wellness suite", 1),
        ItemTemplate(time(16, 30), 45, "New member orientation", "Kim Novak", "Lobby", 1),
        ItemTemplate(time(18), 60, "Olympic Lifting", "Beth Lowry", "Platforms", 8),
        ItemTemplate(time(19, 30), 50, "Barre Burn", "Nina Sato", "Loft", 14),
    ),
}  # fmt: skip

# Today and every seventh day from it, a featured booking belongs to the featured member.
BOOKING_TEMPLATES = {
    "Riverside": (
        BookingTemplate(time(7, 30), 60, SERVICE, "Training with Theo"),
        BookingTemplate(time(8), 45, FACILITY, "Squash court 1"),
        BookingTemplate(time(9, 30), 15, FACILITY, "Tanning bed 2"),
        BookingTemplate(time(10), 60, SERVICE, "Deep tissue massage"),
        BookingTemplate(time(11), 60, FACILITY, "Pickleball court"),
        BookingTemplate(time(13), 30, FACILITY, "Recovery room"),
        BookingTemplate(time(14), 60, SERVICE, "Sports massage", is_featured=True),
        BookingTemplate(time(16), 60, SERVICE, "Training with Rosa"),
        BookingTemplate(time(16, 30), 45, FACILITY, "Squash court 2"),
        BookingTemplate(time(18, 45), 60, SERVICE, "Training with Theo"),
        BookingTemplate(time(19), 60, FACILITY, "Pickleball court"),
        BookingTemplate(time(21), 45, FACILITY, "Squash court 1"),
    ),
    "Northgate": (
        BookingTemplate(time(7), 60, FACILITY, "Swim lane 3"),
        BookingTemplate(time(9), 60, SERVICE, "Training with Cole"),
        BookingTemplate(time(11, 30), 30, FACILITY, "Infrared sauna"),
        BookingTemplate(time(13), 60, SERVICE, "Hot stone massage", is_featured=True),
        BookingTemplate(time(15), 90, FACILITY, "Tennis court A"),
        BookingTemplate(time(17), 60, SERVICE, "Training with Nina"),
        BookingTemplate(time(18, 30), 90, FACILITY, "Tennis court B"),
        BookingTemplate(time(20, 30), 30, FACILITY, "Infrared sauna"),
    ),
}
