use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    admin::{
        content::{
            section::{EditableDocument, Section},
            uploads::Uploads,
        },
        page::Form,
        values::{Choices, find_label, format_choice, format_optional, parse_choice},
    },
    content::{ContentKind, message::MessageDocument, settings::AppSettingsDocument},
    error::ApiResult,
    media::StoredImage,
    state::AppState,
};

pub const TOPICS: Choices = &[
    ("inspiration", "Inspiration"),
    ("tips", "Tips"),
    ("releases", "Releases"),
    ("events", "Events"),
    ("vault", "Vault"),
];

/// An item that a message can refer to.
pub struct RelatedItem {
    pub id: Uuid,
    pub kind: ContentKind,
    pub title: String,
}

pub async fn list_related_items(pool: &PgPool) -> sqlx::Result<Vec<RelatedItem>> {
    sqlx::query_as!(
        RelatedItem,
        r#"SELECT id, kind AS "kind: _", title FROM content_items WHERE kind <> 'message' ORDER BY published_at DESC"#
    )
    .fetch_all(pool)
    .await
}

impl EditableDocument for MessageDocument {
    const SECTION: Section = Section {
        slug: "messages",
        heading: "Messages",
        noun: "message",
        icon_name: "mail",
        description: "Inspiration, tips and news in the app’s inbox",
    };

    fn title(&self) -> &str {
        &self.title
    }

    fn artwork(&self) -> Option<&StoredImage> {
        None
    }

    fn format_caption(&self, _: &AppSettingsDocument) -> String {
        format!("{} · {}", find_label(TOPICS, self.topic), self.body.lines().next().unwrap_or_default())
    }

    fn to_form(&self) -> Form {
        Form::from_values([
            ("title", self.title.as_str()),
            ("topic", &format_choice(self.topic)),
            ("body", &self.body),
            ("related_id", &format_optional(&self.related_id)),
            ("link_url", &format_optional(&self.link_url)),
        ])
    }

    async fn from_form(_: &AppState, form: &mut Form, _: &Uploads) -> ApiResult<Self> {
        let title = form.parse("title");
        let topic = form.parse_with("topic", parse_choice);
        let body = form.parse("body");
        let related_id = form.get_value("related_id").parse().ok();
        let link_url = form.parse_optional("link_url");
        Ok(Self { title: title?, topic: topic?, body: body?, related_id, link_url: link_url? })
    }
}
