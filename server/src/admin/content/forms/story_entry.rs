use jiff::civil::Date;

use crate::{
    admin::{
        content::{
            section::{EditableDocument, Section},
            uploads::Uploads,
        },
        page::Form,
        values::{Choices, find_label, format_choice, format_optional, parse_choice, parse_date},
    },
    content::{settings::AppSettingsDocument, story_entry::StoryEntryDocument},
    error::ApiResult,
    media::StoredImage,
    state::AppState,
};

pub const TYPES: Choices =
    &[("timeline", "Timeline"), ("interview", "Interview"), ("press", "Press"), ("essay", "Essay")];

impl EditableDocument for StoryEntryDocument {
    const SECTION: Section = Section {
        slug: "story",
        heading: "Story",
        noun: "story entry",
        icon_name: "book",
        description: "The timeline, interviews, press and essays",
    };

    fn title(&self) -> &str {
        &self.title
    }

    fn artwork(&self) -> Option<&StoredImage> {
        self.image.as_ref()
    }

    fn format_caption(&self, _: &AppSettingsDocument) -> String {
        format!("{} · {}", find_label(TYPES, self.entry_type), self.date.format("%B %Y"))
    }

    fn create_initial_form(today: Date) -> Form {
        Form::from_values([("date", today.to_string().as_str())])
    }

    fn to_form(&self) -> Form {
        let mut form = Form::from_values([
            ("title", self.title.as_str()),
            ("type", &format_choice(self.entry_type)),
            ("date", &self.date.to_string()),
            ("body", &self.body),
            ("source_name", &format_optional(&self.source_name)),
            ("url", &format_optional(&self.url)),
        ]);
        if let Some(image) = &self.image {
            form.set_value("image", image.id);
        }
        form
    }

    async fn from_form(_: &AppState, form: &mut Form, uploads: &Uploads) -> ApiResult<Self> {
        let title = form.parse("title");
        let entry_type = form.parse_with("type", parse_choice);
        let date = form.parse_with("date", parse_date);
        let body = form.parse("body");
        let source_name = form.parse_optional("source_name");
        let url = form.parse_optional("url");
        let image = uploads.parse_image(form);
        Ok(Self {
            title: title?,
            entry_type: entry_type?,
            date: date?,
            body: body?,
            source_name: source_name?,
            url: url?,
            image: image?,
        })
    }
}
