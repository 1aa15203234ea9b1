use std::time::Duration;

use axum::{
    Router,
    extract::{DefaultBodyLimit, Request},
    http::{HeaderValue, header},
    middleware::{self, Next},
    response::{Redirect, Response},
    routing::get,
};
use tower_http::{
    catch_panic::CatchPanicLayer, compression::CompressionLayer, cors::CorsLayer, set_header::SetResponseHeaderLayer,
};
use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{ApiKey, ApiKeyValue, SecurityScheme},
    },
};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    admin, bookings, content, erasure,
    error::{ApiError, ApiResult, ErrorBody, ErrorCode},
    events, health,
    input::DEVICE_ID_HEADER,
    media, mentorship, offers, rate_limit, slots,
    state::AppState,
    static_files, telemetry,
};

/// Shorter than the 15 s after which the app offers Retry.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(14);
const MAX_BODY_BYTES: usize = 64 * 1024;
const CORS_MAX_AGE: Duration = Duration::from_hours(2);

#[derive(OpenApi)]
#[openapi(info(title = "Slowlight API"), components(schemas(ErrorBody)))]
struct ApiDocument;

pub fn create_router(state: &AppState) -> Router {
    let api = Router::from(create_api_router())
        .route_layer(middleware::from_fn_with_state(state.clone(), rate_limit::limit_writes::<ApiError>))
        .merge(bookings::create_page_router(state))
        .merge(static_files::create_router())
        .method_not_allowed_fallback(async || ApiError::from(ErrorCode::MethodNotAllowed))
        .fallback(async || ApiError::from(ErrorCode::NotFound))
        .layer((
            CompressionLayer::new(),
            // A cache does not know that X-Device-Id is a credential.
            SetResponseHeaderLayer::if_not_present(header::CACHE_CONTROL, HeaderValue::from_static("no-store")),
            middleware::from_fn(enforce_timeout),
            DefaultBodyLimit::max(MAX_BODY_BYTES),
        ));

    // A layer applies only to the routes above it. In a tuple, the first layer is the outermost.
    api.merge(media::create_router())
        // Any origin is safe here: the API's only credential is a header, which a browser never adds by itself.
        .layer(CorsLayer::permissive().max_age(CORS_MAX_AGE))
        .nest("/admin", admin::create_router(state))
        .route("/admin/", get(Redirect::permanent("/admin")))
        .layer((
            middleware::from_fn(telemetry::log_request),
            CatchPanicLayer::new(),
            SetResponseHeaderLayer::overriding(header::X_CONTENT_TYPE_OPTIONS, HeaderValue::from_static("nosniff")),
        ))
        .with_state(state.clone())
}

/// The document committed as `openapi.json`.
pub fn create_openapi_document() -> openapi::OpenApi {
    let mut document = create_api_router().into_openapi();
    document.info.license = None;

    let device_id_scheme = SecurityScheme::ApiKey(ApiKey::Header(ApiKeyValue::new(DEVICE_ID_HEADER)));
    document.components.get_or_insert_default().add_security_scheme("deviceId", device_id_scheme);

    let error_response = ResponseBuilder::new()
        .description("The request was refused or failed")
        .content("application/json", Content::new(Some(Ref::from_schema_name("ErrorBody"))))
        .build();
    for path in document.paths.paths.values_mut() {
        for operation in [&mut path.get, &mut path.post, &mut path.put, &mut path.delete].into_iter().flatten() {
            operation.responses.responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
    document
}

fn create_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .routes(routes!(health::check_health))
        .merge(events::create_router())
        .merge(offers::create_router())
        .merge(slots::create_router())
        .merge(bookings::create_router())
        .merge(mentorship::create_router())
        .merge(erasure::create_router())
        .merge(content::create_router())
}

/// Limits the time until the response's headers, so an event stream stays open.
async fn enforce_timeout(request: Request, next: Next) -> ApiResult<Response> {
    tokio::time::timeout(REQUEST_TIMEOUT, next.run(request)).await.map_err(|_| ErrorCode::ServiceUnavailable.into())
}
