"""From an empty database to the first invoice, with only `flask` commands and the API."""

from datetime import timedelta

from PIL import Image

from dev.mock_hyperswitch import build_event, build_signature_header
from potli.core.clock import get_today
from tests.bookings.helpers import post_booking
from tests.invoices.poppler import extract_pdf_text

PARENT_PHONE = "98220 12345"
RIDER_PHONE = "98220 54321"
PINCODE = "411001"
CATALOG = """\
look_code,look_title,occasion,gender,age_min_months,age_max_months,look_image,\
piece_name,fabric,piece_image,sku,size,price_rupees,stock,hsn_code
L1,Twirl,partywear,girl,24,60,photo.jpg,Satin Top,Satin,photo.jpg,S1,3-4Y,899,2,6211
L1,Twirl,partywear,girl,24,60,photo.jpg,Tulle Skirt,Tulle,photo.jpg,S2,3-4Y,1200,2,6211
L1,Twirl,partywear,girl,24,60,photo.jpg,Velvet Cape,Velvet,photo.jpg,S3,3-4Y,500,2,6211
"""
OUTCOMES = {"Satin Top": "kept", "Tulle Skirt": "kept", "Velvet Cape": "returned"}


def test_new_shop_completes_a_paid_trial(deployment, tmp_path):
    set_up_shop(deployment, tmp_path)
    parent_client = deployment.sign_in(PARENT_PHONE)
    rider_client = deployment.sign_in(RIDER_PHONE)

    parent_client.post("/me/onboarding", json={"name": "Meera Joshi", "has_consented": True})
    booking = book_trial(parent_client, fill_bag(parent_client))
    payment_request = run_trial(rider_client, booking)
    pay_at_gateway(deployment, parent_client, payment_request)
    rider_client.post(f"/bookings/{booking['id']}/close")

    assert parent_client.get(f"/bookings/{booking['id']}").json()["close_reason"] == "completed"
    assert "Total paid ₹2,099.00" in download_invoice_text(parent_client, booking)


def set_up_shop(deployment, directory):
    Image.new("RGB", (600, 800), "pink").save(directory / "photo.jpg")
    (directory / "catalog.csv").write_text(CATALOG)
    deployment.run_flask("catalog", "import", directory / "catalog.csv", "--images", directory)
    deployment.run_flask("areas", "add", PINCODE)
    deployment.run_flask("slots", "set", "16:00", "18:00", "--capacity", "4")
    deployment.run_flask("riders", "add", RIDER_PHONE, "Ravi Kumar")


def fill_bag(client):
    dob = get_today() - timedelta(days=1250)
    child = {"name": "Anaya", "dob": dob.isoformat(), "gender": "girl", "size_code": "3-4Y"}
    child_id = client.post("/children", json=child).json()["id"]
    (look,) = client.get(f"/looks?occasion=partywear&child={child_id}").json()["items"]
    pieces = client.get(f"/looks/{look['id']}?child={child_id}").json()["pieces"]
    items = [{"child_id": child_id, "piece_id": piece["id"]} for piece in pieces]
    return client.put("/bag", json={"version": 0, "items": items}).json()


def book_trial(client, bag):
    address = {"label": "Home", "line1": "7, Lane 5", "area": "Koregaon Park", "pincode": PINCODE}
    address_id = client.post("/addresses", json=address).json()["id"]
    (slot,) = client.get(f"/slots?date={get_today() + timedelta(days=1)}").json()["items"]
    body = {"address_id": address_id, "slot_id": slot["id"], "bag_version": bag["version"]}
    return post_booking(client, body).json()


def run_trial(client, booking):
    path = f"/bookings/{booking['id']}"
    client.post(f"{path}/dispatch")
    client.post(f"{path}/arrive")
    for item in booking["items"]:
        client.put(f"{path}/items/{item['id']}/outcome", json={"outcome": OUTCOMES[item["name"]]})
    return client.post(f"{path}/payment-requests").json()


def pay_at_gateway(deployment, client, payment_request):
    attempt = client.post(
        f"/payment-requests/{payment_request['id']}/pay", json={"use_coins": False}
    ).json()
    deployment.hyperswitch.capture_payment(attempt["gateway_order_id"])
    event = build_event(attempt["gateway_order_id"])
    deployment.create_client().post(
        "/webhooks/payments", content=event, headers=build_signature_header(event)
    ).raise_for_status()


def download_invoice_text(client, booking):
    invoice_id = client.get(f"/bookings/{booking['id']}/receipt").json()["invoice_id"]
    return extract_pdf_text(client.get(f"/invoices/{invoice_id}/pdf").content)
