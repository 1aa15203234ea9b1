{% call fields::section("Details", "How the item appears in the vault.") %}
    {{ fields::choices(form, "type", "Type", forms::vault_item::TYPES) }}
    {{ fields::input(form, "title", "Title") }}
    {{ fields::textarea(form, "description", "Description", "Optional. Say what is inside and how it may be used.") }}
    {{ upload_field::image("Artwork", "Optional. A square JPEG, PNG or WebP.") }}
{% endcall %}

{% call fields::section("Download", "Once downloaded, it works offline.") %}
    <div data-shown-for="preset">
        {{ fields::textarea(
            form, "preset_link", "Preset link", "For a soundscape, share it from the app and paste it here. For other presets, add a file.",
            3, "slowlight://preset/…",
        ) }}
    </div>
    {{ upload_field::control(
        "file", "File", "Choose a file", "", FILE_SIZE_LIMIT, "Any file up to 2 GB. Put several files in one ZIP.",
    ) }}
{% endcall %}
