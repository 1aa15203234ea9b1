{% import "admin/parts.html" as parts %}

<section class="stack">
    <h2>E-mail that didn’t go out</h2>
    <ul class="list">
        {% for email in failed_emails %}
        <li class="row">
            <span class="row-artwork danger">{{ parts::icon("mail") }}</span>
            <div class="row-body">
                <div class="row-text">
                    <strong>{{ email.subject }}</strong>
                    <span class="caption">
                        To {{ email.recipient }} ·
                        {% if let Some(next_attempt_at) = email.next_attempt_at %}
                        Next attempt {{ shell.time_zone.format_date_time(**next_attempt_at) }}
                        {% else %}
                        No more attempts unless you retry
                        {% endif %}
                    </span>
                    <span class="caption">{{ email.last_error|truncate(160) }}</span>
                </div>
                <div class="actions">
                    {{ parts::post_button("/admin/emails/{}/retry"|format(email.job_id), "Retry") }}
                    <a class="button quiet danger" href="/admin/emails/{{ email.job_id }}/discard">Discard</a>
                </div>
            </div>
        </li>
        {% endfor %}
    </ul>
</section>
