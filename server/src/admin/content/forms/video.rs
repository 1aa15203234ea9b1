use crate::{
    admin::{
        content::{
            section::{EditableDocument, Section},
            uploads::{Uploads, require_value},
        },
        page::Form,
        values::{
            Choices, find_label, format_choice, format_duration, format_optional, parse_choice, parse_duration_sec,
        },
    },
    content::{
        settings::AppSettingsDocument,
        video::{VideoDocument, VideoSource},
    },
    error::ApiResult,
    media::StoredImage,
    state::AppState,
};

pub const TYPES: Choices = &[("tutorial", "Tutorial"), ("walkthrough", "Walkthrough"), ("liveset", "Live set")];

impl EditableDocument for VideoDocument {
    const SECTION: Section = Section {
        slug: "videos",
        heading: "Videos",
        noun: "video",
        icon_name: "play-circle",
        description: "Tutorials, walkthroughs and live sets on the Learn tab",
    };

    fn title(&self) -> &str {
        &self.title
    }

    fn artwork(&self) -> Option<&StoredImage> {
        self.thumbnail.as_ref()
    }

    fn format_caption(&self, _: &AppSettingsDocument) -> String {
        let label = find_label(TYPES, self.video_type);
        self.duration_sec.map_or(label.to_owned(), |seconds| format!("{label} · {}", format_duration(seconds)))
    }

    fn to_form(&self) -> Form {
        let mut form = Form::from_values([
            ("title", self.title.as_str()),
            ("type", &format_choice(self.video_type)),
            ("description", &self.description),
            ("duration", &format_optional(&self.duration_sec.map(format_duration))),
        ]);
        if let Some(thumbnail) = &self.thumbnail {
            form.set_value("image", thumbnail.id);
        }
        match &self.source {
            VideoSource::File(file) => form.set_value("video", file.id),
            VideoSource::Url(url) => form.set_value("url", url),
        }
        form
    }

    async fn from_form(_: &AppState, form: &mut Form, uploads: &Uploads) -> ApiResult<Self> {
        let title = form.parse("title");
        let video_type = form.parse_with("type", parse_choice);
        let description = form.parse("description");
        let source = parse_source(form, uploads);
        let thumbnail = uploads.parse_image(form);
        let duration_sec =
            form.parse_with("duration", |text| (!text.is_empty()).then(|| parse_duration_sec(text)).transpose());
        Ok(Self {
            title: title?,
            video_type: video_type?,
            description: description?,
            source: source?,
            thumbnail: thumbnail?,
            duration_sec: duration_sec?,
        })
    }
}

fn parse_source(form: &mut Form, uploads: &Uploads) -> ApiResult<VideoSource> {
    let url = form.parse_optional("url")?.map(VideoSource::Url);
    let source = uploads.parse_file(form, "video")?.map(VideoSource::File).xor(url);
    require_value(form, "video", source, "Add either a video file or a link, not both.")
}
