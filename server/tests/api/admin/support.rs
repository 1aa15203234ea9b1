use reqwest::{RequestBuilder, StatusCode, header};
use slowlight_server::admin::create_editor;

use crate::support::{RequestExt, TestApp};

pub const EDITOR_EMAIL: &str = "editor@example.com";
pub const EDITOR_PASSWORD: &str = "correct test password";

/// The page on which a browser ends after following redirects.
pub struct Page {
    pub status: StatusCode,
    /// Path and query.
    pub url: String,
    pub html: String,
}

impl Page {
    #[track_caller]
    pub fn assert_contains(&self, expected: &str) {
        assert!(self.html.contains(expected), "{} lacks {expected:?}:\n{}", self.url, self.html);
    }

    #[track_caller]
    pub fn assert_lacks(&self, unexpected: &str) {
        assert!(!self.html.contains(unexpected), "{} contains {unexpected:?}:\n{}", self.url, self.html);
    }

    /// The first attribute value, such as a link or a form's action, that ends with `suffix`.
    #[track_caller]
    pub fn find_url(&self, suffix: &str) -> &str {
        self.html.split('"').find(|part| part.ends_with(suffix)).expect("page has no URL with the suffix")
    }
}

impl TestApp {
    /// With the production payment method, complete coaching settings and a signed-in editor.
    pub async fn spawn_back_office() -> Self {
        let app = Self::spawn_with_manual_payment().await;
        app.sign_in().await;
        app
    }

    pub async fn insert_editor(&self) {
        let (email, password) = (EDITOR_EMAIL.parse().unwrap(), EDITOR_PASSWORD.parse().unwrap());
        create_editor(&self.state.pool, &email, &password).await.unwrap();
    }

    pub async fn sign_in(&self) {
        self.insert_editor().await;
        assert_eq!(self.submit_sign_in(EDITOR_EMAIL, EDITOR_PASSWORD).await.url, "/admin");
    }

    pub async fn submit_sign_in(&self, email: &str, password: &str) -> Page {
        self.submit_page("/admin/sign-in", &[("email", email), ("password", password)]).await
    }

    pub async fn is_signed_in(&self) -> bool {
        self.open_page("/admin").await.url == "/admin"
    }

    pub async fn open_page(&self, url: &str) -> Page {
        self.follow_redirects(url, self.get(url)).await
    }

    pub async fn submit_page(&self, url: &str, values: &[(&str, &str)]) -> Page {
        self.follow_redirects(url, self.post(url).form(values)).await
    }

    async fn follow_redirects(&self, url: &str, mut request: RequestBuilder) -> Page {
        let mut url = url.to_owned();
        loop {
            let response = request.header(header::ACCEPT, "text/html").fetch().await;
            let Some(location) = response.headers.get(header::LOCATION) else {
                return Page { status: response.status, url, html: response.text().to_owned() };
            };
            url = location.to_str().unwrap().to_owned();
            request = self.get(&url);
        }
    }
}
