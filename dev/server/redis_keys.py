"""Deletes the keys of a test's worker. Usage: python -m dev.server.redis_keys URL PREFIX"""

import sys

from redis import Redis


def delete_redis_keys(redis_url: str, key_prefix: str) -> None:
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)


if __name__ == "__main__":
    delete_redis_keys(*sys.argv[1:])
