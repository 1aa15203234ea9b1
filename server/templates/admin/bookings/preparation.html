{% import "admin/parts.html" as parts %}

<section class="card">
    <h2>Goals</h2>
    {% match booking.student %}
    {% when Some(student) %}
        {% if student.goals.is_empty() %}
        <p class="muted">The student didn’t write any.</p>
        {% else %}
        <p class="prose">{{ student.goals }}</p>
        {% endif %}
    {% when None %}
        <p class="muted">The student erased their name, e-mail and goals.</p>
    {% endmatch %}

    {% if !booking.checklist.is_empty() %}
    <div>
        <h3 class="label">Their checklist</h3>
        <ul class="checklist">
            {% for item in booking.checklist %}
                {% if item.done %}
                <li class="success">{{ parts::icon("checkbox") }}{{ item.label }}<span class="visually-hidden">, done</span></li>
                {% else %}
                <li>{{ parts::icon("square") }}{{ item.label }}</li>
                {% endif %}
            {% endfor %}
        </ul>
    </div>
    {% endif %}
</section>
