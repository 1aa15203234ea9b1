{# File fields, which static/admin/content/uploads.js drives. #}
{% import "admin/parts.html" as parts %}

{# The notes of a field whose value is an id, which would mean nothing as "Their version". #}
{% macro id_notes(field, hint) %}
<div class="field-notes" id="{{ field }}-notes">
    {%- if let Some(error) = form.get_error(field) %}<p class="field-error">{{ error }}</p>{% endif -%}
    {%- if form.has_conflicting_values(field) %}<p class="field-conflict">Their version differs here.</p>{% endif -%}
    <p>{{ hint }}</p>
</div>
{% endmacro %}

{# `field` is image, file, video or track. #}
{% macro control(field, label, button_label, accept, limit, hint, is_multiple = false) %}
<div class="field upload-field" data-upload-url="/admin/uploads/{{ field }}" data-max-bytes="{{ limit.max_bytes }}"
    data-size-message="{{ limit.message }}">
    <label for="{{ field }}">{{ label }}</label>
    <ol class="upload-list">
        {%- for media in uploads.list_media(form, field) %}{% include "admin/content/upload_row.html" %}{% endfor -%}
    </ol>
    <div class="drop-target">
        {{ parts::icon("cloud-upload") }}{{ button_label }}
        <input type="file" id="{{ field }}" accept="{{ accept }}" aria-describedby="{{ field }}-notes" title=""
            {%- if is_multiple %} multiple{% endif %}>
    </div>
    {{ id_notes(field, hint) }}
</div>
{% endmacro %}

{% macro image(label, hint, button_label = "Choose a picture", is_multiple = false) %}
{{ control("image", label, button_label, "image/jpeg,image/png,image/webp", IMAGE_SIZE_LIMIT, hint, is_multiple) }}
{% endmacro %}

{% macro script_parts() %}
<template id="pending-upload">
    <li class="upload-row pending">
        <span class="row-artwork">{{ parts::icon("cloud-upload") }}</span>
        <span class="row-text">
            <strong class="truncated"></strong>
            <span class="caption" role="status">Waiting</span>
            <progress value="0" aria-label="Upload progress"></progress>
        </span>
        <span class="upload-actions">
            <button class="icon-button" type="button" data-action="retry" aria-label="Try again">{{ parts::icon("repeat") }}</button>
            <button class="icon-button" type="button" data-action="remove" aria-label="Cancel">{{ parts::icon("close") }}</button>
        </span>
    </li>
</template>
<dialog class="sheet" id="pending-upload-dialog" aria-labelledby="pending-upload-heading">
    <h2 id="pending-upload-heading">An upload isn’t finished</h2>
    <p class="muted">Wait for it, or remove it if it failed. Then save again.</p>
    <form class="actions equal" method="dialog"><button class="button">Close</button></form>
</dialog>
{% endmacro %}
