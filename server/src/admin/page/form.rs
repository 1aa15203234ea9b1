use std::{collections::HashMap, str::FromStr};

use askama::Template;
use axum::{
    extract::{FromRequest, Request},
    http::StatusCode,
    response::{IntoResponse, Response},
};

use super::{format_count, render_page};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    input::InvalidValue,
};

/// The hidden field that holds the revision on which an edit is based.
const REVISION_FIELD: &str = "revision";

/// A form's values as they were typed, and its errors. The macros of `admin/fields.html` render it.
///
/// Each `parse` method records its field's error. Parse every field before the first `?`, so that all errors show.
#[derive(Default)]
pub struct Form {
    values: Vec<(String, String)>,
    field_errors: HashMap<String, String>,
    /// Shown above the fields.
    pub summary: Option<String>,
    /// After an edit conflict: the values that the other editor saved.
    saved_form: Option<Box<Form>>,
}

impl Form {
    pub fn from_values<'a>(values: impl IntoIterator<Item = (&'a str, &'a str)>) -> Self {
        Self {
            values: values.into_iter().map(|(name, value)| (name.into(), value.into())).collect(),
            ..Self::default()
        }
    }

    /// Empty for a field that was not submitted.
    pub fn get_value(&self, name: &str) -> &str {
        self.get_values(name).first().copied().unwrap_or_default()
    }

    /// The values of a group of checkboxes or of a repeated field, in document order.
    pub fn get_values(&self, name: &str) -> Vec<&str> {
        self.values.iter().filter(|(field, _)| field == name).map(|(_, value)| value.as_str()).collect()
    }

    pub fn has_value(&self, name: &str, value: &str) -> bool {
        self.get_values(name).contains(&value)
    }

    pub fn set_value(&mut self, name: &str, value: impl ToString) {
        self.values.retain(|(field, _)| field != name);
        self.values.push((name.to_owned(), value.to_string()));
    }

    pub fn get_error(&self, name: &str) -> Option<&str> {
        self.field_errors.get(name).map(String::as_str)
    }

    /// The other editor's value of a field, if it differs from the typed one.
    pub fn get_conflicting_value(&self, name: &str) -> Option<&str> {
        let saved_value = self.saved_form.as_ref()?.get_value(name);
        saved_value.lines().ne(self.get_value(name).trim().lines()).then_some(saved_value)
    }

    /// Whether the other editor's values of a repeated field differ from the typed ones, in content or order.
    pub fn has_conflicting_values(&self, name: &str) -> bool {
        self.saved_form.as_ref().is_some_and(|saved_form| saved_form.get_values(name) != self.get_values(name))
    }

    pub fn parse<T: FromStr<Err = InvalidValue>>(&mut self, name: &str) -> ApiResult<T> {
        self.parse_with(name, str::parse)
    }

    /// A blank field is `None`.
    pub fn parse_optional<T: FromStr<Err = InvalidValue>>(&mut self, name: &str) -> ApiResult<Option<T>> {
        self.parse_with(name, |value| (!value.is_empty()).then(|| value.parse()).transpose())
    }

    /// `parser` receives the trimmed value.
    pub fn parse_with<T>(&mut self, name: &str, parser: impl FnOnce(&str) -> Result<T, InvalidValue>) -> ApiResult<T> {
        parser(self.get_value(name).trim()).map_err(|error| {
            self.field_errors.insert(name.to_owned(), error.to_string());
            ApiError::invalid_input(name, error)
        })
    }

    /// A missing or malformed revision is a conflict.
    pub fn parse_revision<T: FromStr>(&self) -> ApiResult<T> {
        self.get_value(REVISION_FIELD).parse().map_err(|_| ErrorCode::EditConflict.into())
    }

    /// Shows the values of `saved_form` under the fields that differ, and adopts its revision so that a second save
    /// replaces them.
    pub fn record_conflict(&mut self, saved_form: Form) {
        self.set_value(REVISION_FIELD, saved_form.get_value(REVISION_FIELD));
        self.saved_form = Some(Box::new(saved_form));
    }

    /// Responds with the status of `error` and the page that `create_page` makes of this form and its errors.
    pub fn render_error<P: Template>(
        mut self,
        error: ApiError,
        create_page: impl FnOnce(Self) -> P,
    ) -> ApiResult<Response> {
        error.log_cause();
        let status = error.status();
        self.summary = Some(match error {
            ApiError::InvalidInput { field, message } => {
                self.field_errors.insert(field, message);
                match self.field_errors.len() {
                    1 => "Nothing was saved. Check the marked field below.".to_owned(),
                    error_count => format!("Nothing was saved. Check the {error_count} marked fields below."),
                }
            }
            ApiError::RateLimited { retry_after_seconds } => {
                let minute_count = (retry_after_seconds as usize).div_ceil(60);
                format!("Too many attempts. Try again in {}.", format_count(minute_count, "minute"))
            }
            _ if self.saved_form.is_some() => {
                format!("{error} Their version is under each field that differs. Save again to replace it with yours.")
            }
            _ => error.to_string(),
        });
        Ok((status, render_page(&create_page(self))?).into_response())
    }
}

impl<S: Send + Sync> FromRequest<S> for Form {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        match axum::Form::from_request(request, state).await {
            Ok(axum::Form(values)) => Ok(Self { values, ..Self::default() }),
            Err(error) if error.status() == StatusCode::PAYLOAD_TOO_LARGE => Err(ErrorCode::PayloadTooLarge.into()),
            Err(_) => Err(ErrorCode::InvalidInput.into()),
        }
    }
}
