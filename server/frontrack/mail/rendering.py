from jinja2 import Environment, PackageLoader, StrictUndefined

from frontrack.mail.messages import MailContent

environment = Environment(
    loader=PackageLoader("frontrack.mail"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_html(content: MailContent) -> str:
    return environment.get_template("message.html").render(content=content)


def render_text(content: MailContent) -> str:
    button_blocks = [f"{content.button.label}:\n{content.button.url}"] if content.button else []
    return "\n\n".join([*content.paragraphs, *button_blocks]) + "\n"
