{% extends "admin/settings/layout.html" %}
{% import "admin/fields.html" as fields %}

{% block sections %}
{{ fields::hidden(form, "revision") }}
{% call fields::section("You", "Where you are, and where news of bookings and applications goes.") %}
    {{ fields::select(
        form, "time_zone", "Time zone", self.list_time_zone_options(),
        "Changing it doesn’t move times that are already open or booked.",
    ) }}
    {{ fields::input(
        form, "notification_email", "E-mail for notices",
        "If empty, they go to the address that Slowlight sends from.", "email",
    ) }}
{% endcall %}

{% call fields::section(
    "Meeting links",
    "Use your own room’s link, or put {code} in a link to give each booking a random room. Without a link, that kind can’t be booked.",
) %}
    {% let placeholder = "https://meet.example.com/{code}" %}
    {{ fields::input(form, "consult_meeting_url", "Consultation link", kind = "url", placeholder = placeholder) }}
    {{ fields::input(form, "session_meeting_url", "Session link", kind = "url", placeholder = placeholder) }}
{% endcall %}

{% call fields::section(
    "Payment",
    "Students pay you directly, and you mark each booking paid. Without a price and instructions, paid sessions are off.",
) %}
    <div class="field-row">
        {{ fields::input(form, "price", "Price", "For 60 minutes.", inputmode = "decimal") }}
        {{ fields::input(form, "currency", "Currency", "Like USD, EUR or GBP.") }}
    </div>
    {{ fields::textarea(
        form, "payment_instructions", "Payment instructions",
        "Your bank details or payment link. The amount, reference and deadline are added for you.", 4,
    ) }}
{% endcall %}

{% call fields::section("Checklists", "What students tick off before you meet. Write one item on each line.") %}
    {{ fields::textarea(form, "consult_checklist", "Consultation checklist", rows = 4) }}
    {{ fields::textarea(form, "session_checklist", "Session checklist") }}
{% endcall %}
{% endblock %}
