from tests.support.factory import PASSWORD


async def sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/sign-in", json={"email": email, "password": password})


def get_error(response):
    return response.status_code, response.json()["code"]


def get_invalid_fields(response):
    assert response.status_code == 422
    return list(response.json()["fieldErrors"])


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)
