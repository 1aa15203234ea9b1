use crate::{
    admin::{
        content::{
            section::{EditableDocument, Section},
            uploads::Uploads,
        },
        page::Form,
        values::{Choices, format_choice, format_list, parse_choice, parse_list},
    },
    content::{product::ProductDocument, settings::AppSettingsDocument},
    error::ApiResult,
    media::StoredImage,
    state::AppState,
};

pub const CATEGORIES: Choices = &[("instrument", "Instrument"), ("effect", "Effect")];

impl EditableDocument for ProductDocument {
    const SECTION: Section = Section {
        slug: "products",
        heading: "Products",
        noun: "product",
        icon_name: "bag-handle",
        description: "Instruments and effects on the Shop tab",
    };

    fn title(&self) -> &str {
        &self.title
    }

    fn artwork(&self) -> Option<&StoredImage> {
        self.images.first()
    }

    fn format_caption(&self, _: &AppSettingsDocument) -> String {
        self.tagline.to_string()
    }

    fn to_form(&self) -> Form {
        let mut values = vec![
            ("title", self.title.to_string()),
            ("category", format_choice(self.category)),
            ("tagline", self.tagline.to_string()),
            ("platforms", format_list(&self.platforms)),
            ("formats", format_list(&self.formats)),
            ("description", self.description.to_string()),
            ("store_url", self.store_url.to_string()),
        ];
        values.extend(self.images.iter().map(|image| ("image", image.id.to_string())));
        Form::from_values(values.iter().map(|(name, value)| (*name, value.as_str())))
    }

    async fn from_form(_: &AppState, form: &mut Form, uploads: &Uploads) -> ApiResult<Self> {
        let title = form.parse("title");
        let category = form.parse_with("category", parse_choice);
        let tagline = form.parse("tagline");
        let platforms = form.parse_with("platforms", parse_list);
        let formats = form.parse_with("formats", parse_list);
        let description = form.parse("description");
        let images = uploads.parse_images(form);
        let store_url = form.parse("store_url");
        Ok(Self {
            title: title?,
            category: category?,
            tagline: tagline?,
            platforms: platforms?,
            formats: formats?,
            description: description?,
            images: images?,
            store_url: store_url?,
        })
    }
}
