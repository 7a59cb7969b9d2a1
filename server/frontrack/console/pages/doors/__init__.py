from fastapi import APIRouter

from frontrack.console.pages.doors import controllers, doors, export, selection

router = APIRouter()
# The routes of `doors` come last, because /doors/{door_id} also matches the others' paths.
for module in (controllers, selection, export, doors):
    router.include_router(module.router)
