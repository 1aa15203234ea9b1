{% extends "admin/settings/layout.html" %}
{% import "admin/fields.html" as fields %}

{% block sections %}
{{ fields::hidden(form, "revision") }}
{% call fields::section("Projects", "Every release belongs to one of these. The Music tab lists them in this order.") %}
    {{ fields::input(form, "first_project", "First project") }}
    {{ fields::input(form, "second_project", "Second project") }}
    {{ fields::input(form, "third_project", "Third project") }}
{% endcall %}

{% call fields::section("Beginner course", "The Learn tab links to your separate course app.") %}
    {{ fields::input(
        form, "course_link", "Course link", "A web or store link, or the course app’s own, like course-app://start.", "url",
    ) }}
{% endcall %}
{% endblock %}
