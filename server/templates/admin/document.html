<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="robots" content="noindex">
    <meta name="theme-color" content="#111111">
    <title>{% block title %}{% endblock %} · Slowlight</title>
    <link rel="icon" href="/static/admin/favicon.png">
    <link rel="stylesheet" href="/static/admin/admin.css">
    <script type="module" src="/static/admin/forms.js"></script>
    {% block head %}{% endblock %}
</head>
<body>
    {% block body %}{% endblock %}
</body>
</html>
