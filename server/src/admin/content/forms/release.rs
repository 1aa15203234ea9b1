use jiff::civil::Date;

use super::{
    release_links::{format_links, parse_links},
    tracks::{create_tracks, list_track_values, parse_tracks},
};
use crate::{
    admin::{
        content::{
            section::{EditableDocument, Section},
            uploads::{Uploads, require_value},
        },
        page::{Form, format_count},
        values::{format_choice, format_optional, parse_choice, parse_year},
    },
    content::{
        release::ReleaseDocument,
        settings::{AppSettingsDocument, ProjectId},
    },
    error::ApiResult,
    media::StoredImage,
    state::AppState,
};

impl EditableDocument for ReleaseDocument {
    const SECTION: Section = Section {
        slug: "releases",
        heading: "Releases",
        noun: "release",
        icon_name: "disc",
        description: "Albums and EPs on the Music tab",
    };

    fn title(&self) -> &str {
        &self.title
    }

    fn artwork(&self) -> Option<&StoredImage> {
        Some(&self.cover)
    }

    fn format_caption(&self, settings: &AppSettingsDocument) -> String {
        let project_name = &settings.project_names[self.project as usize];
        format!("{project_name} · {} · {}", self.year, format_count(self.tracks.len(), "track"))
    }

    fn create_initial_form(today: Date) -> Form {
        Form::from_values([("project", format_choice(ProjectId::First).as_str()), ("year", &today.year().to_string())])
    }

    fn to_form(&self) -> Form {
        let mut values = vec![
            ("title", self.title.to_string()),
            ("project", format_choice(self.project)),
            ("year", self.year.to_string()),
            ("image", self.cover.id.to_string()),
            ("story", self.story.to_string()),
            ("links", format_links(&self.links)),
            ("preset_link", format_optional(&self.preset_link)),
        ];
        let track_values = list_track_values(&self.tracks);
        values.extend(track_values.iter().map(|(name, value)| (name.as_str(), value.clone())));
        Form::from_values(values.iter().map(|(name, value)| (*name, value.as_str())))
    }

    async fn from_form(state: &AppState, form: &mut Form, uploads: &Uploads) -> ApiResult<Self> {
        let title = form.parse("title");
        let project = form.parse_with("project", parse_choice);
        let year = form.parse_with("year", parse_year);
        let cover = uploads.parse_image(form).and_then(|cover| require_value(form, "image", cover, "Add a cover."));
        let story = form.parse("story");
        let links = form.parse_with("links", parse_links);
        let preset_link = form.parse_optional("preset_link");
        let tracks = parse_tracks(form, uploads);
        Ok(Self {
            title: title?,
            project: project?,
            year: year?,
            cover: cover?,
            story: story?,
            links: links?,
            preset_link: preset_link?,
            // Last, so that an invalid field returns before any preview is cut.
            tracks: create_tracks(state, tracks?).await?,
        })
    }
}
