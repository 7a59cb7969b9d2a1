"""Names for invented people."""

FIRST_NAMES = (
    "Aiden", "Amara", "Andre", "Bianca", "Caleb", "Camila", "Darius", "Devon", "Eli", "Farah",
    "Felix", "Grace", "Hugo", "Imani", "Isaac", "Ivy", "Jasmine", "Kenji", "Lara", "Leo",
    "Lucía", "Malik", "Mateo", "Nadia", "Noah", "Olivia", "Omar", "Paige", "Quinn", "Rafael",
    "Renée", "Sofia", "Tessa", "Uma", "Victor", "Wendy", "Xavier", "Yara", "Zach", "Zoë",
)  # fmt: skip
LAST_NAMES = (
    "Adeyemi", "Bennett", "Brooks", "Castillo", "Dawson", "Delgado", "Ellison", "Foster",
    "García", "Haddad", "Hayes", "Iyer", "Jensen", "Kaplan", "Kowalski", "Lin", "Marin",
    "Mendoza", "Müller", "Nguyen", "Okoro", "Petrov", "Quintero", "Rossi", "Santos", "Shah",
    "Thompson", "Underwood", "Vargas", "Walsh", "Yamamoto", "Zhang",
)  # fmt: skip
