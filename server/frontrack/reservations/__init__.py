"""The rules that a class attendee and a booking share."""
