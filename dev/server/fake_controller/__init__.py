"""A stand-in for an Axis door controller. It speaks HTTP, so the real driver runs against it."""
