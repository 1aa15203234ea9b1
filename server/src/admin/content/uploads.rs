//! `static/admin/content/uploads.js` sends each file as soon as it is chosen. The form then holds only media ids, so
//! a validation error loses no upload.

use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    admin::page::Form,
    error::ApiResult,
    input::InvalidValue,
    media::{self, Media, StoredFile, StoredImage, StoredPreview},
};

/// The form fields whose values are media ids.
const MEDIA_FIELDS: [&str; 5] = ["image", "file", "video", "track", "preview"];

/// The media that a form refers to.
#[derive(Default)]
pub struct Uploads(Vec<Media>);

impl Uploads {
    pub async fn load(pool: &PgPool, form: &Form) -> sqlx::Result<Self> {
        let values = MEDIA_FIELDS.iter().flat_map(|field| form.get_values(field));
        let ids: Vec<Uuid> = values.filter_map(|value| value.parse().ok()).collect();
        Ok(Self(media::find_media(pool, &ids).await?))
    }

    /// The media of `field` that still exists, in the form's order.
    pub fn list_media(&self, form: &Form, field: &str) -> Vec<&Media> {
        let ids = form.get_values(field).into_iter().filter_map(|value| value.parse::<Uuid>().ok());
        ids.filter_map(|id| self.0.iter().find(|media| media.id() == id)).collect()
    }

    /// Records an error if `field` names media that is deleted, or that `convert` refuses.
    pub fn parse_media<T>(
        &self,
        form: &mut Form,
        field: &str,
        convert: impl Fn(&Media) -> Option<T>,
    ) -> ApiResult<Vec<T>> {
        let values: Vec<T> = self.list_media(form, field).into_iter().filter_map(convert).collect();
        let is_complete = values.len() == form.get_values(field).len();
        require_value(form, field, is_complete.then_some(values), "A file is no longer on the server. Add it again.")
    }

    pub fn parse_images(&self, form: &mut Form) -> ApiResult<Vec<StoredImage>> {
        self.parse_media(
            form,
            "image",
            |media| if let Media::Image(image) = media { Some(image.clone()) } else { None },
        )
    }

    pub fn parse_image(&self, form: &mut Form) -> ApiResult<Option<StoredImage>> {
        Ok(self.parse_images(form)?.pop())
    }

    pub fn parse_file(&self, form: &mut Form, field: &str) -> ApiResult<Option<StoredFile>> {
        let convert = |media: &Media| if let Media::File(file) = media { Some(file.clone()) } else { None };
        Ok(self.parse_media(form, field, convert)?.pop())
    }

    /// The saved preview of the track whose row has the id `track_id`.
    pub fn find_preview(&self, track_id: Uuid) -> Option<&StoredPreview> {
        self.0.iter().find_map(|media| match media {
            Media::Preview(preview) if get_track_id(preview) == track_id => Some(preview),
            _ => None,
        })
    }
}

/// A track's row is identified by its master or, without one, by its preview.
pub fn get_track_id(preview: &StoredPreview) -> Uuid {
    preview.master.as_ref().map_or(preview.id, |master| master.id)
}

/// Records `message` as the error of `field` if `value` is `None`.
pub fn require_value<T>(form: &mut Form, field: &str, value: Option<T>, message: &str) -> ApiResult<T> {
    form.parse_with(field, |_| value.ok_or_else(|| InvalidValue::new(message)))
}
