from uuid import NAMESPACE_URL, UUID, uuid5


def create_seed_id(*parts: object) -> UUID:
    """Derive a stable id, by which a restart recognizes a row that has since been edited."""
    return uuid5(NAMESPACE_URL, "/".join(map(str, ("frontrack-seed", *parts))))
