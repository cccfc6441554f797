{%- macro format_sum(attribute) %}{{ invoice.lines | sum(attribute) | amount }}{% endmacro -%}
<!doctype html>
<html lang="en-IN">
<head>
  <title>Tax invoice {{ invoice.number }}</title>
  <meta name="author" content="{{ invoice.seller_name }}">
  <style>{% include "invoice.css" %}</style>
</head>
<body>
  <header>
    <div class="brand">
      {% include "logo.svg" %}
      <span>Potli</span>
    </div>
    <div class="document-type">
      <h1>Tax invoice</h1>
      <p class="secondary">Original for recipient</p>
    </div>
  </header>

  <dl class="facts">
    <div><dt>Invoice number</dt><dd class="invoice-number">{{ invoice.number }}</dd></div>
    <div><dt>Date</dt><dd>{{ issue_date.strftime("%-d %B %Y") }}</dd></div>
    <div><dt>Home trial</dt><dd>No. {{ invoice.booking_number }}</dd></div>
    <div><dt>Place of supply</dt><dd>{{ place_of_supply }}</dd></div>
  </dl>

  <div class="parties">
    <section>
      <h2>Sold by</h2>
      <p class="party-name">{{ invoice.seller_name }}</p>
      <p class="secondary">{{ invoice.seller_address }}</p>
      <p>GSTIN {{ invoice.seller_gstin }}</p>
    </section>
    <section>
      <h2>Billed and delivered to</h2>
      <p class="party-name">{{ invoice.buyer_name }}</p>
      <p class="secondary">{{ invoice.buyer_address }}</p>
      <p>{{ invoice.buyer_phone | phone }}</p>
    </section>
  </div>

  <table class="lines">
    <thead>
      <tr>
        <th class="text">#</th>
        <th class="text piece">Piece</th>
        <th class="text">Size</th>
        <th class="text">HSN</th>
        <th>Qty</th>
        <th>Price</th>
        <th>Discount</th>
        <th>Taxable<br>value</th>
        <th>GST<br>rate</th>
        <th>CGST</th>
        <th>SGST</th>
        <th>Amount (₹)</th>
      </tr>
    </thead>
    <tbody>
      {%- for line in invoice.lines %}
      <tr>
        <td class="text secondary">{{ line.line_number }}</td>
        <td class="text piece">{{ line.name }}</td>
        <td class="text">{{ line.size_code }}</td>
        <td class="text">{{ line.hsn_code }}</td>
        <td>1</td>
        <td>{{ line.price_paise | amount }}</td>
        <td>{{ line.reduction_paise | amount }}</td>
        <td>{{ line.taxable_paise | amount }}</td>
        <td>{{ line.tax_percent }}%</td>
        <td>{{ line.cgst_paise | amount }}</td>
        <td>{{ line.sgst_paise | amount }}</td>
        <td><b>{{ line.net_paise | amount }}</b></td>
      </tr>
      {%- endfor %}
      <tr class="sums">
        <td class="text" colspan="4">Total</td>
        <td>{{ invoice.lines | length }}</td>
        <td>{{ invoice.subtotal_paise | amount }}</td>
        <td>{{ format_sum("reduction_paise") }}</td>
        <td>{{ format_sum("taxable_paise") }}</td>
        <td></td>
        <td>{{ format_sum("cgst_paise") }}</td>
        <td>{{ format_sum("sgst_paise") }}</td>
        <td>{{ invoice.total_paise | amount }}</td>
      </tr>
    </tbody>
  </table>

  <div class="summary">
    <section class="notes">
      <h2>Amount in words</h2>
      <p>{{ invoice.total_paise | in_words }}</p>
      <p class="thanks">Thank you for trying Potli at home.</p>
      <p class="secondary">You paid only for the pieces you kept.</p>
      <p class="secondary">Questions? Write to {{ support_email }}</p>
    </section>
    <section class="totals">
      <table>
        <tr><th>Subtotal</th><td>₹{{ invoice.subtotal_paise | amount }}</td></tr>
        {%- if invoice.discount_paise %}
        <tr class="saving"><th>Offer discount</th><td>−₹{{ invoice.discount_paise | amount }}</td></tr>
        {%- endif %}
        {%- if invoice.coins_used %}
        <tr class="saving"><th>Coins</th><td>−₹{{ invoice.coins_paise | amount }}</td></tr>
        {%- endif %}
        <tr class="total"><th>Total paid</th><td>₹{{ invoice.total_paise | amount }}</td></tr>
      </table>
      <p class="secondary">
        Includes CGST ₹{{ format_sum("cgst_paise") }} and SGST ₹{{ format_sum("sgst_paise") }}
      </p>
    </section>
  </div>
</body>
</html>
