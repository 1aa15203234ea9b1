{% extends "admin/document.html" %}
{% import "admin/parts.html" as parts %}

{% block body %}
<a class="skip-link button primary" href="#content">Skip to content</a>
{% include "admin/navigation.html" %}
<main class="page" id="content">
    {% if let Some(flash) = shell.flash %}
        {% if flash.is_warning %}
            {% call parts::notice("warning", "alert-circle") %}{{ flash.text }}{% endcall %}
        {% else %}
            {% call parts::notice("success", "checkmark-circle") %}{{ flash.text }}{% endcall %}
        {% endif %}
    {% endif %}
    {% block content %}{% endblock %}
</main>

{# forms.js opens these in place of a submission that would lose the form's values. #}
<dialog class="sheet" id="signed-out-dialog" aria-labelledby="signed-out-heading">
    <h2 id="signed-out-heading">You’re signed out</h2>
    <p class="muted">What you typed is still here. Sign in in a new tab, then come back and save again.</p>
    <form class="actions equal" method="dialog">
        <a class="button primary" href="/admin/sign-in" target="_blank">Sign in</a>
        <button class="button">Close</button>
    </form>
</dialog>
<dialog class="sheet" id="unreachable-dialog" aria-labelledby="unreachable-heading">
    <h2 id="unreachable-heading">Can’t reach the server</h2>
    <p class="muted">What you typed is still here. Check your connection, then save again.</p>
    <form class="actions equal" method="dialog"><button class="button">Close</button></form>
</dialog>
{% endblock %}
