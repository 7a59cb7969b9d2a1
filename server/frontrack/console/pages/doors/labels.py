from frontrack.doors.models import DoorFailureReason

FAILURE_MESSAGES = {
    DoorFailureReason.NO_RESPONSE: (
        "The controller didn’t answer. Check its address, its power and the VPN to the club."
    ),
    DoorFailureReason.REFUSED: (
        "The controller refused the request. Check that the account is an administrator."
    ),
    DoorFailureReason.INVALID_REPLY: (
        "The device at this address didn’t answer like an Axis A1210, A1601 or A1610."
    ),
    DoorFailureReason.INVALID_CREDENTIALS: (
        "The controller didn’t accept the sign-in. Check the username and the authentication "
        "method, and enter the password again."
    ),
    DoorFailureReason.UNTRUSTED_CERTIFICATE: (
        "The controller’s certificate isn’t trusted or has expired. Paste its current "
        "certificate into the controller’s settings here."
    ),
    DoorFailureReason.ADDRESS_NOT_ALLOWED: (
        "The address must use https and be inside the server’s CONTROLLER_NETWORKS setting."
    ),
}
