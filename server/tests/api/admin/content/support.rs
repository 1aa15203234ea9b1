use reqwest::{Body, StatusCode};

use crate::{
    admin::support::Page,
    content::fixtures::create_png,
    support::{RequestExt, TestApp},
};

/// The values that a browser would submit from a content form.
pub struct ContentForm {
    action: String,
    pub values: Vec<(String, String)>,
}

impl ContentForm {
    pub fn from_page(page: &Page) -> Self {
        let (_, html) = page.html.split_once("content-form").expect("page has no content form");
        let (html, _) = html.split_once("</form>").unwrap();
        let mut values = Vec::new();
        let mut name = "";
        for (tag, text) in html.split('<').filter_map(|element| element.split_once('>')) {
            // An option has no name, and keeps that of its select.
            name = find_attribute(tag, "name").unwrap_or(name);
            let value = match (tag.split_whitespace().next(), find_attribute(tag, "type")) {
                (Some("textarea"), _) => Some(text),
                (Some("option"), _) if !tag.ends_with("selected") => None,
                (_, Some("radio")) if !tag.ends_with("checked") => None,
                _ => find_attribute(tag, "value"),
            };
            values.extend(value.map(|value| (name.to_owned(), value.to_owned())));
        }
        Self { action: find_attribute(html, "action").unwrap().to_owned(), values }
    }

    /// `path` follows `/admin/content/`.
    pub async fn open(app: &TestApp, path: &str) -> Self {
        Self::from_page(&app.open_page(&format!("/admin/content/{path}")).await)
    }

    /// The same item's form, as it is now stored.
    pub async fn reopen(&self, app: &TestApp) -> Self {
        Self::from_page(&app.open_page(&self.action).await)
    }

    /// Submits the form with `changes` in place of the fields that they name.
    pub async fn submit(&self, app: &TestApp, changes: &[(&str, &str)]) -> Page {
        let values = self.values.iter().map(|(name, value)| (name.as_str(), value.as_str()));
        let unchanged_values = values.filter(|(name, _)| changes.iter().all(|(changed_name, _)| changed_name != name));
        app.submit_page(&self.action, &unchanged_values.chain(changes.iter().copied()).collect::<Vec<_>>()).await
    }

    #[track_caller]
    pub fn assert_has_values(&self, expected_values: &[(&str, &str)]) {
        for &(name, value) in expected_values {
            assert!(self.values.contains(&(name.into(), value.into())), "{name}={value} is not in {:?}", self.values);
        }
    }
}

fn find_attribute<'a>(html: &'a str, name: &str) -> Option<&'a str> {
    html.split_once(&format!(" {name}=\""))?.1.split('"').next()
}

/// Uploads a file as the form's script does, and returns its media id.
pub async fn upload_media(app: &TestApp, field: &str, file_name: &str, body: impl Into<Body>) -> String {
    let response = app.post(&format!("/admin/uploads/{field}?file_name={file_name}")).body(body).fetch().await;
    assert_eq!(response.status, StatusCode::OK, "{}", response.text());
    find_attribute(response.text(), "value").unwrap().to_owned()
}

pub async fn upload_image(app: &TestApp) -> String {
    upload_media(app, "image", "cover.png", create_png(16, 16)).await
}
