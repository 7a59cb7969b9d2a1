from fastapi import APIRouter

public_router = APIRouter(tags=["accounts"])
router = APIRouter(tags=["accounts"])
