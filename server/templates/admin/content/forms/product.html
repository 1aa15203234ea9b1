{% call fields::section("Details", "How the product appears in the shop.") %}
    {{ fields::choices(form, "category", "Category", forms::product::CATEGORIES) }}
    {{ fields::input(form, "title", "Name") }}
    {{ fields::input(form, "tagline", "Tagline", "What it is, in two or three words, like “Tape delay”.") }}
    {{ fields::textarea(form, "description", "Description", "Optional. Leave a blank line between paragraphs.", 7) }}
    {{ upload_field::image("Pictures", "16:9 works best. The first one stands for the product in the list.", "Add pictures", true) }}
{% endcall %}

{% call fields::section("Store", "The app sells nothing itself. “View in store” opens your link.") %}
    {{ fields::input(form, "store_url", "Store link", kind = "url") }}
    {{ fields::input(form, "platforms", "Platforms", "Separated by commas, like macOS, Windows, iPad.") }}
    {{ fields::input(form, "formats", "Formats", "Separated by commas, like VST3, AU.") }}
{% endcall %}
