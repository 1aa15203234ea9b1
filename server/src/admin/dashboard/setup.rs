use crate::{offers::get_settings, slots::SlotKind, state::AppState};

/// The steps from an empty database to a working app. Each is derived from the data, so no progress is stored.
pub struct SetupGuide {
    pub steps: Vec<SetupStep>,
}

pub struct SetupStep {
    pub title: &'static str,
    pub description: &'static str,
    pub url: &'static str,
    pub is_done: bool,
}

impl SetupGuide {
    pub fn count_done_steps(&self) -> usize {
        self.steps.iter().filter(|step| step.is_done).count()
    }
}

pub async fn load_setup_guide(state: &AppState) -> sqlx::Result<SetupGuide> {
    let settings = get_settings(&state.pool).await?;
    let is_offered = |kind| settings.get_terms(kind, state.gateway.method()).is_ok();
    let progress = sqlx::query!(
        r#"SELECT EXISTS (SELECT FROM slots) AS "has_slot!",
            EXISTS (SELECT FROM content_items WHERE kind = 'release' AND published_at IS NOT NULL) AS "has_release!",
            EXISTS (SELECT FROM content_items WHERE kind = 'message' AND published_at IS NOT NULL) AS "has_message!",
            EXISTS (SELECT FROM app_settings WHERE document -> 'project_names' ? 'Main project') AS "has_default_name!""#
    )
    .fetch_one(&state.pool)
    .await?;

    let steps = vec![
        SetupStep {
            title: "Name your projects",
            description: "Listeners filter the music by these three names.",
            url: "/admin/settings/app",
            is_done: !progress.has_default_name,
        },
        SetupStep {
            title: "Publish a release",
            description: "Add its cover, story and tracks.",
            url: "/admin/content/releases/new",
            is_done: progress.has_release,
        },
        SetupStep {
            title: "Write a first message",
            description: "It greets listeners on the app’s Home tab.",
            url: "/admin/content/messages/new",
            is_done: progress.has_message,
        },
        SetupStep {
            title: "Set your time zone and meeting links",
            description: "Nobody can book until there is a link to join.",
            url: "/admin/settings",
            is_done: is_offered(SlotKind::Consult),
        },
        SetupStep {
            title: "Set the price and how to pay",
            description: "This turns on paid sessions.",
            url: "/admin/settings#price",
            is_done: is_offered(SlotKind::Session),
        },
        SetupStep {
            title: "Open your weekly times",
            description: "Students see them in their own time zone.",
            url: "/admin/calendar/weekly",
            is_done: progress.has_slot,
        },
    ];
    Ok(SetupGuide { steps })
}
