{# Controls of a `Form`. Use them in <form method="post" novalidate data-protect-input>; see static/admin/forms.js. #}
{% import "admin/parts.html" as parts %}

{% macro summary(form) %}
{% if let Some(summary) = form.summary %}
{% call parts::notice("danger", "alert-circle", "alert") %}{{ summary }}{% endcall %}
{% endif %}
{% endmacro %}

{% macro hidden(form, name) %}
<input type="hidden" name="{{ name }}" value="{{ form.get_value(name) }}">
{% endmacro %}

{% macro control_attributes(form, name) -%}
id="{{ name }}" name="{{ name }}" aria-describedby="{{ name }}-notes"
{%- if form.get_error(name).is_some() %} aria-invalid="true"{% endif %}
{%- endmacro %}

{% macro notes(form, name, hint) %}
<div class="field-notes" id="{{ name }}-notes">
    {%- if let Some(error) = form.get_error(name) %}<p class="field-error">{{ error }}</p>{% endif -%}
    {%- if let Some(saved_value) = form.get_conflicting_value(name) -%}
    <p class="field-conflict">Their version: {% if saved_value.is_empty() %}empty{% else %}{{ saved_value }}{% endif %}</p>
    {%- endif -%}
    {%- if !hint.is_empty() %}<p>{{ hint }}</p>{% endif -%}
</div>
{% endmacro %}

{# `kind` is the input's type. #}
{% macro input(form, name, label, hint = "", kind = "text", placeholder = "", inputmode = "", autocomplete = "off") %}
<div class="field">
    <label for="{{ name }}">{{ label }}</label>
    <input type="{{ kind }}" {{ control_attributes(form, name) }} value="{{ form.get_value(name) }}"
        autocomplete="{{ autocomplete }}"
        {%- if !placeholder.is_empty() %} placeholder="{{ placeholder }}"{% endif %}
        {%- if !inputmode.is_empty() %} inputmode="{{ inputmode }}"{% endif %}>
    {{ notes(form, name, hint) }}
</div>
{% endmacro %}

{# The only control that does not repeat what was typed. #}
{% macro password(form, name, label, autocomplete, hint = "") %}
<div class="field">
    <label for="{{ name }}">{{ label }}</label>
    <input type="password" {{ control_attributes(form, name) }} autocomplete="{{ autocomplete }}">
    {{ notes(form, name, hint) }}
</div>
{% endmacro %}

{% macro textarea(form, name, label, hint = "", rows = 5, placeholder = "") %}
<div class="field">
    <label for="{{ name }}">{{ label }}</label>
    <textarea {{ control_attributes(form, name) }} rows="{{ rows }}" placeholder="{{ placeholder }}">
        {{- form.get_value(name) -}}
    </textarea>
    {{ notes(form, name, hint) }}
</div>
{% endmacro %}

{# `options` holds (value, label) pairs. #}
{% macro select(form, name, label, options, hint = "") %}
<div class="field">
    <label for="{{ name }}">{{ label }}</label>
    <div class="select">
        <select {{ control_attributes(form, name) }}>
            {% for (option_value, option_label) in options -%}
            <option value="{{ option_value }}" {% if form.has_value(name, option_value) %}selected{% endif %}>
                {{- option_label -}}
            </option>
            {%- endfor %}
        </select>
        {{ parts::icon("chevron-down") }}
    </div>
    {{ notes(form, name, hint) }}
</div>
{% endmacro %}

{# A row of chips. `options` holds (value, label) pairs, and `kind` is radio or checkbox. #}
{% macro choices(form, name, label, options, kind = "radio", hint = "") %}
<fieldset class="field" aria-describedby="{{ name }}-notes">
    <legend>{{ label }}</legend>
    <div class="chips">
        {% for (option_value, option_label) in options %}
        <label class="chip">
            <input type="{{ kind }}" name="{{ name }}" value="{{ option_value }}"
                {%- if form.has_value(name, option_value) %} checked{% endif %}>
            {{ option_label }}
        </label>
        {% endfor %}
    </div>
    {{ notes(form, name, hint) }}
</fieldset>
{% endmacro %}

{# A card of fields with its heading beside it. The body of the call holds the fields. #}
{% macro section(title, description = "") %}
<section class="form-section">
    <div>
        <h2>{{ title }}</h2>
        {% if !description.is_empty() %}<p class="muted">{{ description }}</p>{% endif %}
    </div>
    <div class="card">{{ caller() }}</div>
</section>
{% endmacro %}
