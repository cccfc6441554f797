<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Test payment</title>
  <style>
    body { max-width: 360px; margin: 64px auto; padding: 0 16px; font-family: system-ui; text-align: center; }
    button { width: 100%; height: 56px; margin-top: 12px; border: 0; border-radius: 16px; color: white; font: 600 16px system-ui; }
    button[value="succeeded"] { background: #1b6142; }
    button[value="failed"] { background: #b3261e; }
  </style>
  <p>Test payment. No money moves.</p>
  <h1>₹{{ "%.2f" | format(order.amount_paise / 100) }}</h1>
  <button value="succeeded" onclick="setOrderStatus(this.value)">Succeed</button>
  <button value="failed" onclick="setOrderStatus(this.value)">Fail</button>
  <p role="status" id="result"></p>
  <script>
    async function setOrderStatus(status) {
      const response = await fetch(location.href, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ status }),
      });
      document.getElementById("result").textContent = response.ok
        ? `The payment ${status}. Return to Potli.`
        : `The server responded with HTTP ${response.status}.`;
      if (response.ok) location.href = "potli://payment-return";
    }
  </script>
</html>
