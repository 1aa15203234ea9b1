{% extends "admin/settings/layout.html" %}
{% import "admin/fields.html" as fields %}

{% block sections %}
{# Tells a password manager which account the new password is for. #}
<input type="email" autocomplete="username" value="{{ shell.editor_email }}" hidden>
{% call fields::section("Your password", "Changing it signs you out on your other devices.") %}
    {{ fields::password(form, "current_password", "Current password", "current-password") }}
    {{ fields::password(form, "new_password", "New password", "new-password", "At least 12 characters.") }}
    {{ fields::password(form, "repeated_password", "New password again", "new-password") }}
{% endcall %}
{% endblock %}
