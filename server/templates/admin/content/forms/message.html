{% call fields::section("Write", "Every message goes to the inbox. Only people who chose its topic get a notification, and never for an edit.") %}
    {{ fields::choices(form, "topic", "Topic", forms::message::TOPICS) }}
    {{ fields::input(form, "title", "Title") }}
    {{ fields::textarea(form, "body", "Message", "Up to 2,000 characters. The inbox shows the first line.", 7) }}
{% endcall %}

{% call fields::section("Attach", "Shown under the message. Both are optional.") %}
    <div class="field">
        <label for="related_id">Something in the app</label>
        <div class="select">
            <select {{ fields::control_attributes(form, "related_id") }}>
                <option value="">Nothing</option>
                {% for (group_kind, group_label) in [
                    (ContentKind::Release, "Releases"), (ContentKind::VaultItem, "Vault"), (ContentKind::Video, "Videos"),
                    (ContentKind::Product, "Products"), (ContentKind::StoryEntry, "Story"),
                ] %}
                <optgroup label="{{ group_label }}">
                    {% for related_item in related_items if related_item.kind == *group_kind %}
                    <option value="{{ related_item.id }}"
                        {%- if form.has_value("related_id", &related_item.id.to_string()) %} selected{% endif %}>
                        {{- related_item.title -}}
                    </option>
                    {% endfor %}
                </optgroup>
                {% endfor %}
            </select>
            {{ parts::icon("chevron-down") }}
        </div>
        {{ upload_field::id_notes("related_id", "It appears once it is published itself.") }}
    </div>
    {{ fields::input(form, "link_url", "Web link", "Tickets for an event, for example.", "url") }}
{% endcall %}
