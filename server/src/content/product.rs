use axum::{extract::State, http::HeaderMap, response::Response};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    ContentKind, Document, Title,
    collection::{PageBounds, PublishedItem, Resource, create_collection_response},
};
use crate::{
    error::ApiResult,
    input::{HttpUrl, Line, Text},
    media::{Image, StoredImage},
    state::AppState,
};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ProductCategory {
    Instrument,
    Effect,
}

#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct ProductDocument {
    pub title: Title,
    pub category: ProductCategory,
    pub tagline: Line<1, 60>,
    pub platforms: Vec<Line<1, 40>>,
    pub formats: Vec<Line<1, 40>>,
    pub description: Text<0, 5000>,
    pub images: Vec<StoredImage>,
    pub store_url: HttpUrl,
}

impl Document for ProductDocument {
    const KIND: ContentKind = ContentKind::Product;

    fn list_media_ids(&self) -> Vec<Uuid> {
        self.images.iter().map(|image| image.id).collect()
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Product {
    id: Uuid,
    name: String,
    category: ProductCategory,
    /// What the product is, in a few words, such as "Tape delay".
    tagline: String,
    platforms: Vec<String>,
    /// Plug-in formats, such as "VST3".
    formats: Vec<String>,
    description: String,
    images: Vec<Image>,
    store_url: String,
    published_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
struct ProductCollection {
    revision: String,
    items: Vec<Product>,
}

impl Resource for Product {
    type Document = ProductDocument;

    fn from_item(PublishedItem { id, published_at, document, .. }: PublishedItem<ProductDocument>) -> Self {
        Self {
            id,
            name: document.title.to_string(),
            category: document.category,
            tagline: document.tagline.to_string(),
            platforms: document.platforms.iter().map(ToString::to_string).collect(),
            formats: document.formats.iter().map(ToString::to_string).collect(),
            description: document.description.to_string(),
            images: document.images.into_iter().map(Image::from).collect(),
            store_url: document.store_url.to_string(),
            published_at,
        }
    }
}

/// Every published product, newest first.
#[utoipa::path(
    get,
    path = "/products",
    operation_id = "listProducts",
    responses((status = OK, body = ProductCollection)),
)]
pub(super) async fn list_products(State(state): State<AppState>, headers: HeaderMap) -> ApiResult<Response> {
    let create_body = |revision, items| ProductCollection { revision, items };
    create_collection_response(&state, &headers, PageBounds::default(), create_body).await
}
