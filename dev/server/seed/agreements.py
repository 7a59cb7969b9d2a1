"""Sample agreement PDFs."""

CLAUSES = (
    "1. Dues are billed monthly on the day that the member joined.",
    "2. A membership can be frozen for up to three months a year.",
    "3. Either party can cancel with 30 days of notice.",
    "This sample has no legal effect.",
)


def create_agreement_pdf(plan_name: str) -> bytes:
    """Build a one-page PDF. `plan_name` must be ASCII without parentheses."""
    clauses = " ".join(f"0 -24 Td ({clause}) Tj" for clause in CLAUSES)
    text = f"BT /F 20 Tf 72 720 Td ({plan_name} membership agreement) Tj /F 12 Tf {clauses} ET"
    objects = (
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R "
        "/Resources << /Font << /F 5 0 R >> >> >>",
        f"<< /Length {len(text)} >>\nstream\n{text}\nendstream",
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
    )
    entry_count = len(objects) + 1
    body = "%PDF-1.4\n"
    cross_references = f"xref\n0 {entry_count}\n0000000000 65535 f \n"
    for number, content in enumerate(objects, start=1):
        cross_references += f"{len(body):010} 00000 n \n"
        body += f"{number} 0 obj\n{content}\nendobj\n"
    trailer = f"trailer\n<< /Size {entry_count} /Root 1 0 R >>\nstartxref\n{len(body)}\n%%EOF\n"
    return (body + cross_references + trailer).encode("ascii")
