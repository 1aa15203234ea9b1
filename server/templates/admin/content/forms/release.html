{% call fields::section("Release", "The Music tab sorts releases by year.") %}
    {{ fields::input(form, "title", "Title") }}
    <div class="field-row">
        {% let [first_name, second_name, third_name] = settings.project_names %}
        {{ fields::select(form, "project", "Project", [("first", first_name), ("second", second_name), ("third", third_name)]) }}
        {{ fields::input(form, "year", "Year", inputmode = "numeric") }}
    </div>
    {{ upload_field::image("Cover", "A square JPEG, PNG or WebP, up to 40 MB.") }}
    {{ fields::textarea(form, "story", "Story", "Optional. Leave a blank line between paragraphs.", 8) }}
{% endcall %}

{% call fields::section("Track list", "Listeners get 30 seconds of each track, from the time you choose. The full files stay private.") %}
    {{ upload_field::control(
        "track", "Tracks", "Add audio files", ".wav,.aif,.aiff,.flac,.mp3", FILE_SIZE_LIMIT,
        "WAV, AIFF, FLAC or MP3, in mono or stereo. You can add a whole album at once.", true,
    ) }}
{% endcall %}

{% call fields::section("Keep listening", "Where listeners go after the previews. Both are optional.") %}
    {{ fields::textarea(
        form, "links", "Streaming and store links", "One link a line. To name a button yourself, put the name before its link.",
        4, "Vinyl https://example.com/shop",
    ) }}
    {{ fields::textarea(
        form, "preset_link", "Preset link", "Share a soundscape preset from the app and paste it here. “Play endlessly” opens it.",
        3, "slowlight://preset/…",
    ) }}
{% endcall %}
