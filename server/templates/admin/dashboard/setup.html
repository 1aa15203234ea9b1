{% import "admin/parts.html" as parts %}

<section class="card">
    <div class="section-header">
        <h2>Set up Slowlight</h2>
        <p class="label">{{ setup.count_done_steps() }} of {{ setup.steps.len() }} done</p>
    </div>
    <progress value="{{ setup.count_done_steps() }}" max="{{ setup.steps.len() }}" aria-label="Steps done"></progress>
    <ol class="setup-steps">
        {% for step in setup.steps %}
        <li>
            <a class="row" href="{{ step.url }}">
                {% if step.is_done %}
                <span class="step-number success">{{ parts::icon("checkmark") }}<span class="visually-hidden">Done:</span></span>
                <span class="row-text muted">{{ step.title }}</span>
                {% else %}
                <span class="step-number info">{{ loop.index }}</span>
                <span class="row-text"><strong>{{ step.title }}</strong><span class="caption">{{ step.description }}</span></span>
                {% endif %}
                {{ parts::icon("chevron-forward") }}
            </a>
        </li>
        {% endfor %}
    </ol>
</section>
