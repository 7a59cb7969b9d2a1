import httpx
from bs4 import BeautifulSoup


def parse_html(response):
    return BeautifulSoup(response.text, "html.parser")


def get_text(response):
    return parse_html(response).get_text(" ", strip=True)


def get_field_error(response, name):
    element = parse_html(response).select_one(f"#{name}-message.field-error")
    return element.text if element else None


def read_form_values(response):
    """Return what a browser would submit from the page's first form that has a field."""
    form = parse_html(response).select_one("main form:has(.field)")
    values = {}
    for element in form.select("input"):
        if element["type"] != "checkbox":
            values[element["name"]] = element.get("value", "")
        elif element.has_attr("checked"):
            values.setdefault(element["name"], []).append(element.get("value", "on"))
    for select in form.select("select"):
        values[select["name"]] = (select.select_one("[selected]") or select.option)["value"]
    return values


class ConsoleClient(httpx.AsyncClient):
    async def submit(self, path, data=None, files=None):
        """POST a form with its CSRF token, and follow the redirect."""
        page = parse_html(await self.get("/admin/sign-in"))
        csrf_token = page.select_one("[name=csrf_token]")["value"]
        data = {"csrf_token": csrf_token, **(data or {})}
        return await self.post(path, data=data, files=files, follow_redirects=True)
