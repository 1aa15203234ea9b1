mod conflicts;
mod forms;
mod lists;
mod publishing;
mod support;
mod tracks;
mod uploads;
