use crate::{
    admin::{
        content::{
            section::{EditableDocument, Section},
            uploads::{Uploads, require_value},
        },
        page::Form,
        values::{Choices, find_label, format_choice, format_size, parse_choice},
    },
    content::{
        settings::AppSettingsDocument,
        vault_item::{VaultItemDocument, VaultItemType, VaultPayload},
    },
    error::ApiResult,
    media::StoredImage,
    state::AppState,
};

pub const TYPES: Choices =
    &[("samples", "Sample pack"), ("tutorial", "Tutorial"), ("guide", "Guide"), ("preset", "Preset")];

impl EditableDocument for VaultItemDocument {
    const SECTION: Section = Section {
        slug: "vault",
        heading: "Vault",
        noun: "vault item",
        icon_name: "archive",
        description: "Free downloads on the Learn tab",
    };

    fn title(&self) -> &str {
        &self.title
    }

    fn artwork(&self) -> Option<&StoredImage> {
        self.artwork.as_ref()
    }

    fn format_caption(&self, _: &AppSettingsDocument) -> String {
        match &self.payload {
            VaultPayload::File(file) => {
                format!("{} · {}", find_label(TYPES, self.item_type), format_size(file.size_bytes))
            }
            VaultPayload::PresetLink(_) => "Soundscape preset".to_owned(),
        }
    }

    fn to_form(&self) -> Form {
        let mut form = Form::from_values([
            ("title", self.title.as_str()),
            ("type", &format_choice(self.item_type)),
            ("description", &self.description),
        ]);
        if let Some(artwork) = &self.artwork {
            form.set_value("image", artwork.id);
        }
        match &self.payload {
            VaultPayload::File(file) => form.set_value("file", file.id),
            VaultPayload::PresetLink(link) => form.set_value("preset_link", link),
        }
        form
    }

    async fn from_form(_: &AppState, form: &mut Form, uploads: &Uploads) -> ApiResult<Self> {
        let title = form.parse("title");
        let item_type = form.parse_with("type", parse_choice);
        let description = form.parse("description");
        let artwork = uploads.parse_image(form);
        let payload = parse_payload(form, uploads, matches!(item_type, Ok(VaultItemType::Preset)));
        Ok(Self {
            title: title?,
            item_type: item_type?,
            description: description?,
            artwork: artwork?,
            payload: payload?,
        })
    }
}

/// A preset is a soundscape link or a file, such as a bank for a synthesizer. The other types have no link field.
fn parse_payload(form: &mut Form, uploads: &Uploads, is_preset: bool) -> ApiResult<VaultPayload> {
    let link = if is_preset { form.parse_optional("preset_link")? } else { None };
    let payload = uploads.parse_file(form, "file")?.map(VaultPayload::File).xor(link.map(VaultPayload::PresetLink));
    let message = if is_preset { "Add either a file or a preset link, not both." } else { "Add a file." };
    require_value(form, "file", payload, message)
}
