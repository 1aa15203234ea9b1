//! Applications for the six-week mentorship.

mod create;
mod queries;
mod routes;

use chrono::{DateTime, Utc};
pub use queries::{find_application, list_applications, mark_reviewed};
pub(crate) use routes::create_router;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "experience_level", rename_all = "snake_case")]
pub enum ExperienceLevel {
    New,
    Intermediate,
    Advanced,
}

impl ExperienceLevel {
    pub fn label(self) -> &'static str {
        match self {
            Self::New => "New to producing",
            Self::Intermediate => "Intermediate",
            Self::Advanced => "Advanced",
        }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "application_status", rename_all = "snake_case")]
pub enum ApplicationStatus {
    Submitted,
    Reviewed,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Application {
    pub id: Uuid,
    pub name: String,
    pub email: String,
    pub level: ExperienceLevel,
    pub goals: String,
    #[schema(required)]
    pub sample_url: Option<String>,
    pub status: ApplicationStatus,
    pub created_at: DateTime<Utc>,
}
