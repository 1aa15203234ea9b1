{# One uploaded `media` of the form's `field`: part of the edit page, and the response to an upload. #}
{% import "admin/parts.html" as parts %}
{% import "admin/fields.html" as fields %}
{% let media_id = media.id() %}
{% let title_field = format!("title-{media_id}") %}
{% let start_field = format!("start-{media_id}") %}
<li class="upload-row">
    <input type="hidden" name="{{ field }}" value="{{ media_id }}">
    {% match media %}
    {% when Media::Image(picture) %}
        <img class="upload-thumbnail" src="/admin/media/{{ media_id }}/small.jpg" alt="The uploaded picture">
        <span class="row-text caption">{{ picture.width }}&nbsp;×&nbsp;{{ picture.height }}</span>
    {% when Media::File(file) %}
        {% if field == "video" %}<video src="/admin{{ file.url() }}" controls preload="metadata"></video>{% endif %}
        <span class="row-artwork">{{ parts::icon("document") }}</span>
        <span class="row-text">
            <a class="truncated" href="/admin{{ file.url() }}" download>{{ file.file_name }}</a>
            <span class="caption">{{ values::format_size(*file.size_bytes) }}</span>
        </span>
    {% when Media::Master(master) %}
        <div class="track-fields">
            {{ fields::input(form, title_field, "Track title") }}
            {{ fields::input(form, start_field, "Preview from", placeholder = "0:00") }}
        </div>
        <span class="row-text caption">
            {{ values::format_duration(*master.duration_sec) }}<span class="truncated">{{ master.file_name }}</span>
        </span>
    {% when Media::Preview(preview) %}
        <div class="track-fields">{{ fields::input(form, title_field, "Track title") }}</div>
        <span class="row-text caption">
            {{ values::format_duration(*preview.track_duration_sec) }}<span class="truncated">Preview only</span>
        </span>
    {% endmatch %}
    <span class="upload-actions">
        {% if let Some(preview) = uploads.find_preview(media.id()) %}
        <input type="hidden" name="preview" value="{{ preview.id }}">
        <button class="icon-button" type="button" data-preview-url="/admin{{ preview.url() }}" aria-label="Play the saved preview"
            aria-pressed="false">{{ parts::icon("play") }}{{ parts::icon("pause") }}</button>
        {% endif %}
        <button class="icon-button" type="button" data-action="moveUp" aria-label="Move up">{{ parts::icon("arrow-up") }}</button>
        <button class="icon-button" type="button" data-action="moveDown" aria-label="Move down">{{ parts::icon("arrow-down") }}</button>
        <button class="icon-button" type="button" data-action="remove" aria-label="Remove">{{ parts::icon("trash") }}</button>
    </span>
</li>
