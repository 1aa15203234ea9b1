{% call fields::section("Details", "How the video appears under Watch.") %}
    {{ fields::choices(form, "type", "Type", forms::video::TYPES) }}
    {{ fields::input(form, "title", "Title") }}
    {{ fields::textarea(form, "description", "Description", "Optional.") }}
    {{ upload_field::image("Thumbnail", "Optional. A 16:9 JPEG, PNG or WebP.") }}
{% endcall %}

{% call fields::section("Source", "Upload the video, or link to where it already is.") %}
    {{ upload_field::control(
        "video", "Video file", "Choose a video", "video/mp4", FILE_SIZE_LIMIT, "MP4 with H.264 and AAC, up to 2 GB.",
    ) }}
    {{ fields::input(form, "url", "Or a link", "A link to an .mp4 or .m3u8 file plays in the app. A web page opens outside it.", "url") }}
    {{ fields::input(form, "duration", "Length", "Optional. Minutes and seconds, like 18:30.") }}
{% endcall %}
