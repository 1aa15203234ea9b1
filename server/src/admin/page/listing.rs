use std::num::NonZeroU32;

use axum::extract::{FromRequestParts, Query};
use serde::Deserialize;
use url::form_urlencoded::Serializer;

use crate::{error::ApiError, input::Line};

const PAGE_SIZE: usize = 25;

/// The query string of a list page.
#[derive(Deserialize, FromRequestParts)]
#[from_request(via(Query), rejection(ApiError))]
pub struct ListQuery {
    #[serde(default)]
    pub search: Line<0, 200>,
    /// Empty for the list's default filter.
    #[serde(default)]
    pub filter: Line<0, 40>,
    page: Option<NonZeroU32>,
}

/// One page of a list. The macros of `admin/lists.html` render its search field, filters and paging.
pub struct Listing<T> {
    pub rows: Vec<T>,
    pub query: ListQuery,
    has_next_page: bool,
}

impl ListQuery {
    /// Counted from 1.
    pub fn get_page_number(&self) -> i64 {
        self.page.map_or(1, |page| page.get().into())
    }

    /// One more than a page holds: the extra row shows whether a next page exists.
    pub fn get_limit(&self) -> i64 {
        PAGE_SIZE as i64 + 1
    }

    pub fn get_offset(&self) -> i64 {
        (self.get_page_number() - 1) * PAGE_SIZE as i64
    }

    /// `rows` must have been selected with [`Self::get_limit`] and [`Self::get_offset`].
    pub fn into_listing<T>(self, mut rows: Vec<T>) -> Listing<T> {
        let has_next_page = rows.len() > PAGE_SIZE;
        rows.truncate(PAGE_SIZE);
        Listing { rows, query: self, has_next_page }
    }

    pub fn has_filter(&self, filter: &str) -> bool {
        self.filter.as_str() == filter
    }

    /// A relative URL that keeps the search text.
    pub fn get_url(&self, filter: &str, page_number: i64) -> String {
        let pairs = [("filter", filter), ("search", &self.search), ("page", &page_number.to_string())];
        let present_pairs = pairs.iter().filter(|(_, value)| !value.is_empty());
        format!("?{}", Serializer::new(String::new()).extend_pairs(present_pairs).finish())
    }
}

impl<T> Listing<T> {
    pub fn get_previous_url(&self) -> Option<String> {
        let page_number = self.query.get_page_number();
        (page_number > 1).then(|| self.query.get_url(&self.query.filter, page_number - 1))
    }

    pub fn get_next_url(&self) -> Option<String> {
        self.has_next_page.then(|| self.query.get_url(&self.query.filter, self.query.get_page_number() + 1))
    }
}
