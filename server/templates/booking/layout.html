<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="theme-color" content="#111111">
    <title>{% block title %}{% endblock %} · Slowlight</title>
    <link rel="icon" href="/static/admin/favicon.png">
    <link rel="stylesheet" href="/static/page.css">
</head>
<body>
    <main>
        <p class="wordmark">Slowlight</p>
        {% block content %}{% endblock %}
    </main>
</body>
</html>
