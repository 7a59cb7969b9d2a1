"""The values of a club that an admin sets, with the choices for each."""

from zoneinfo import available_timezones

from pydantic import BaseModel, field_validator
from pydantic_core import PydanticCustomError

from frontrack.core.schemas import Name

# Region/City names only: phones do not know every legacy alias of the timezone database.
TIMEZONE_REGIONS = (
    "Africa/",
    "America/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
)
TIMEZONES = sorted(name for name in available_timezones() if name.startswith(TIMEZONE_REGIONS))

# The ISO 4217 currencies with two decimal places, because amounts are stored in hundredths.
CURRENCY_CODES = """
    AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF
    CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD
    HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD
    MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR
    RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TOP TRY TTD
    TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG
"""
CURRENCIES = CURRENCY_CODES.split()


def require_choice(value: str, choices: list[str]) -> str:
    if value not in choices:
        raise PydanticCustomError("enum", "must be one of the listed values")
    return value


class ClubDetails(BaseModel):
    name: Name
    city: Name
    timezone: str
    currency: str = "USD"

    @field_validator("timezone")
    @classmethod
    def require_known_timezone(cls, value: str) -> str:
        return require_choice(value, TIMEZONES)

    @field_validator("currency")
    @classmethod
    def require_known_currency(cls, value: str) -> str:
        return require_choice(value, CURRENCIES)
