from fastapi import APIRouter

from frontrack.console.pages.staff import account, directory, onboarding

router = APIRouter()
# /staff/invite must precede /staff/{staff_id}.
for page_router in (directory.router, onboarding.router, account.router):
    router.include_router(page_router)
