use bytes::Bytes;
use reqwest::{RequestBuilder, StatusCode, header::HeaderMap};
use serde_json::Value;

/// A response whose body has been read.
pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl TestResponse {
    pub fn text(&self) -> &str {
        str::from_utf8(&self.body).unwrap()
    }

    #[track_caller]
    pub fn json(&self) -> Value {
        serde_json::from_slice(&self.body).unwrap_or_else(|_| panic!("body is not JSON: {}", self.text()))
    }

    #[track_caller]
    pub fn expect_json(&self, expected_status: StatusCode) -> Value {
        assert_eq!(self.status, expected_status, "{}", self.text());
        self.json()
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: StatusCode, expected_code: &str) {
        assert_eq!(self.expect_json(expected_status)["code"], expected_code);
    }

    #[track_caller]
    pub fn assert_conflict(&self, expected_code: &str) {
        self.assert_error(StatusCode::CONFLICT, expected_code);
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, expected_field: &str) {
        self.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_input");
        assert_eq!(self.json()["field"], expected_field);
    }
}

pub trait RequestExt {
    async fn fetch(self) -> TestResponse;
}

impl RequestExt for RequestBuilder {
    async fn fetch(self) -> TestResponse {
        let response = self.send().await.unwrap();
        let (status, headers) = (response.status(), response.headers().clone());
        TestResponse { status, headers, body: response.bytes().await.unwrap() }
    }
}
