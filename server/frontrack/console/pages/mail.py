from uuid import UUID

from fastapi import APIRouter, Request, Response

from frontrack.audit.service import AuditSubject, SubjectType, record_audit_entry
from frontrack.console.rendering import redirect_to, render_page
from frontrack.console.session import CurrentAdmin
from frontrack.core.dependencies import AppSettings, DatabaseSession
from frontrack.core.pagination import Cursor
from frontrack.mail.models import MailStatus
from frontrack.mail.service import has_overdue_mail, list_mail_jobs, retry_mail_job

router = APIRouter(prefix="/mail")


@router.get("")
async def show_mail(
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    status: MailStatus | None = None,
    cursor: Cursor = None,
) -> Response:
    jobs, next_cursor = await list_mail_jobs(session, status, cursor)
    return render_page(
        request,
        "mail.html",
        jobs=jobs,
        next_cursor=next_cursor,
        status=status,
        is_smtp_configured=settings.smtp_host is not None,
        has_overdue_mail=await has_overdue_mail(session),
    )


@router.post("/{job_id}/retry")
async def retry_mail(
    request: Request, job_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> Response:
    job = await retry_mail_job(session, job_id)
    if job is None:
        return redirect_to(request, "/admin/mail", "That message is no longer waiting.")
    subject = AuditSubject(SubjectType.MAIL, job.id, job.recipient)
    record_audit_entry(session, admin.user, subject, "mail_retried", new={"message": job.kind})
    return redirect_to(request, "/admin/mail", f"Trying {job.recipient} again.")
